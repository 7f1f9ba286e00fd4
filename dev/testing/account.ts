export const USER = { id: 'user-1', name: 'Company admin', email: 'admin@example.com' };

export const COMPANY = {
  id: 'company-1',
  name: 'Northlight Rental',
  time_zone: 'UTC',
  currency: 'USD',
  minor_unit_digits: 2,
  role: 'admin',
  permissions: [
    'read',
    'scan',
    'manage_assets',
    'edit_pick_lists',
    'edit_sales',
    'read_finance',
    'edit_finance',
    'administer',
  ],
  asset_link_prefix: 'https://gearcall.example.com/a/',
};
