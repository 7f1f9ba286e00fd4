// The states and sheets that a URL alone does not show. A scene saves nothing.

import {
  disconnect,
  fill,
  holdWrites,
  press,
  pressTab,
  pressText,
  reload,
  scrollToEnd,
  search,
  selectAll,
  type Step,
  stubResponse,
  uploadCsv,
  waitForText,
} from './steps';

/** For each screen, the steps that lead to each of its scenes. */
type Scenes = Record<string, Record<string, Step[]>>;

const save = press('common:actions.save');
const proceed = press('common:actions.continue');
const openMenu = press('common:actions.more');

const NO_MATCH = [search('zeppelin'), waitForText('common:search.noMatch')];
const SAVING = [holdWrites, save];
const STOCK_CSV =
  'Code,Name,Folder,Price,Quantity\nFG-1,Fogger,Effects,45,\n,XLR 5 m,Cables,1,600\n';
const IMPORT_REVIEW = [uploadCsv(STOCK_CSV), proceed];
const INVITE = {
  id: 'invite',
  email: 'crew@example.com',
  role: 'field',
  company_name: 'Northlight Rental',
  expires_at: '2100-06-01T00:00:00Z',
};
const PENDING_INVITE = [stubResponse('**/invites', { items: [INVITE] }), reload];
const PORTAL = {
  id: 'portal',
  name: 'Loading dock 1',
  has_credential: true,
  check_id: null,
  check_kind: null,
};
const PORTAL_ACTIONS = [
  stubResponse(/(?<!app)\/portals$/, { items: [PORTAL] }),
  reload,
  pressText(PORTAL.name),
];

export const SIGNED_OUT_SCENES: Scenes = {
  'sign-in': { invalid: [press('auth:signIn.submit')] },
  'sign-up': {
    invalid: [press('auth:createCompany.submit')],
    currency: [press('auth:fields.currency')],
    'time-zone': [press('auth:fields.timeZone')],
  },
  'accept-invite': {
    join: [
      stubResponse('**/invites/preview', { ...INVITE, has_account: false }),
      fill('auth:invite.code', 'CODE'),
      proceed,
    ],
  },
};

const typeCode = (code: string): Step[] => [
  press('scanning:typed.title'),
  fill('scanning:typed.label', code),
  press('scanning:typed.submit'),
];

/** These queue operations, so their device must never reconnect. */
export const OFFLINE_SCENES: Scenes = {
  home: {
    damage: [
      pressText('Winter Gala'),
      press('events:detail.return.start'),
      page => page.getByRole('button', { expanded: false }).last().click(),
      pressText('by hand'),
      pressTab(1),
      pressText('By hand'),
      press('checks:checked.reportDamage'),
    ],
  },
  check: { 'not-on-list': [...typeCode('BM-0002'), ...typeCode('HZ-0001'), pressTab(2)] },
};

export const SCENES: Scenes = {
  more: {
    theme: [press('home:more.theme')],
    language: [press('home:more.language')],
    'sign-out': [press('auth:signOut.action')],
  },
  search: { results: [search('ha'), waitForText('home:search.hasMore')], 'no-match': NO_MATCH },

  assets: { selected: [selectAll], 'no-match': NO_MATCH },
  case: {
    menu: [openMenu],
    move: [press('assets:actions.move')],
    maintenance: [openMenu, press('assets:actions.sendToMaintenance')],
    'pick-list': [openMenu, press('assets:actions.addToPickList')],
    delete: [openMenu, press('common:actions.delete')],
  },
  'pack-case': { scanned: [press('assets:cases.search'), pressText('BM-0002')] },
  'asset-new': {
    invalid: [save],
    model: [press('assets:models.choose')],
    folder: [press('assets:folders.none')],
  },
  'asset-edit': { saving: SAVING },
  'batch-register': {
    dmx: [
      fill('assets:batch.quantity', '4'),
      press('assets:batch.dmx'),
      fill('assets:dmx.footprint', '200'),
    ],
    collision: [
      fill('assets:batch.codePrefix', 'MH-'),
      fill('assets:batch.startNumber', '7'),
      waitForText('assets:batch.inUse'),
    ],
  },
  labels: {
    small: [press('labels:layouts.A')],
    case: [press('labels:layouts.C')],
  },
  'write-tags': { finished: [press('hardware:tags.skip'), press('hardware:tags.skip')] },
  models: { selected: [selectAll], 'no-match': NO_MATCH },
  'model-new': { invalid: [save] },

  check: {
    units: [pressText('Spot 700 Profile')],
    checked: [pressTab(1)],
    'not-on-list': [pressTab(2)],
    'bulk-quantity': [scrollToEnd, press('checks:bulk.type', { model: 'DMX cable 10 m' })],
    portals: [openMenu, press('checks:portals.action')],
    camera: [press('scanning:camera.open')],
    code: [press('scanning:typed.title')],
    participants: [openMenu, press('checks:participants.title')],
    finish: [press('checks:finish.action'), waitForText('checks:finish.keepScanning')],
  },
  'check-report': { checked: [press('checkReports:report.checkedItems')] },
  scan: { nfc: [press('scanning:sources.nfc')], reader: [press('scanning:sources.reader')] },
  reader: { pairing: [press('hardware:reader.pair')] },

  events: {
    selected: [selectAll],
    week: [press('events:views.week')],
    past: [press('events:views.past')],
    'bulk-confirm': [selectAll, press('events:close.bulkAction')],
    'no-match': NO_MATCH,
  },
  event: { menu: [openMenu], cancel: [openMenu, press('events:cancel.action')] },
  'event-crew': { assign: [press('events:staff.assign')] },
  'pick-list': {
    add: [press('events:pickList.add')],
    model: [press('events:pickList.add'), press('events:pickList.byModel')],
    quantity: [pressText('DMX cable 10 m')],
  },
  'event-new': { invalid: [save] },
  staff: { new: [press('events:staff.new')], selected: [selectAll], 'no-match': NO_MATCH },
  fleet: { new: [press('events:vehicles.new')], selected: [selectAll], 'no-match': NO_MATCH },

  clients: {
    selected: [selectAll],
    'bulk-progress': [
      selectAll,
      holdWrites,
      press('common:bulk.deactivate'),
      waitForText('common:bulk.stop'),
    ],
    'bulk-failed': [
      selectAll,
      disconnect,
      press('common:bulk.deactivate'),
      waitForText('common:actions.done'),
    ],
    'no-match': NO_MATCH,
  },
  'client-new': {
    invalid: [fill('clients:fields.email', 'office'), save],
    saving: [fill('clients:fields.name', 'Beacon Hall'), ...SAVING],
    'save-failed': [fill('clients:fields.name', 'Beacon Hall'), disconnect, save],
    discard: [fill('clients:fields.name', 'Beacon Hall'), press('common:actions.close')],
  },
  quotes: { selected: [selectAll], 'no-match': NO_MATCH },
  'quote-new': {
    invalid: [save],
    client: [press('quotes:chooseClient')],
    dates: [press('quotes:job.prompt')],
    model: [press('quotes:addLine')],
    service: [press('quotes:addService')],
  },
  quote: {
    line: [pressText('Hazer 1500')],
    menu: [openMenu],
    approval: [press('quotes:actions.approve')],
  },

  finance: { selected: [selectAll], 'no-match': NO_MATCH },
  'finance-entry': { invalid: [save], saving: [fill('finance:fields.amount', '250'), ...SAVING] },
  reports: {
    utilisation: [press('reports:utilisation.tab')],
    losses: [press('reports:losses.tab')],
    period: [press('reports:period.last12Months')],
  },

  users: {
    selected: [selectAll],
    invite: [press('company:invite.title')],
    member: [pressText('Sales Desk')],
    pending: [...PENDING_INVITE, pressText(INVITE.email)],
    'invite-code': [
      press('company:invite.title'),
      fill('company:fields.email', INVITE.email),
      stubResponse('**/invites', {
        ...INVITE,
        code: '7K2M-9QXD-4HTW-B6RN',
        is_mail_queued: true,
        items: [],
      }),
      press('company:invite.submit'),
    ],
  },
  company: { saving: SAVING },
  account: {
    password: [press('company:account.changePassword')],
    delete: [press('company:account.delete')],
  },
  portals: {
    new: [press('portals:new')],
    actions: PORTAL_ACTIONS,
    credential: [
      ...PORTAL_ACTIONS,
      stubResponse('**/credential', {
        portal: PORTAL,
        url: 'https://gear.example.com/portal-reads',
        username: '0d9c5f0e-6f1b-4c53-9a43-2f6f1f0b7a11',
        password: 'mJ4sXq0cR7vYb2LwT9eKd5HnA1uZp8Gf',
      }),
      press('portals:replace.action'),
      press('portals:replace.action'),
    ],
  },
  import: {
    columns: [uploadCsv(STOCK_CSV), waitForText('transfer:import.columns.title')],
    review: IMPORT_REVIEW,
    invalid: [uploadCsv('Name;Price\nTruss;1.250\nClamp;free\n'), proceed],
    progress: [
      ...IMPORT_REVIEW,
      holdWrites,
      stubResponse(/\/imports\/[\w-]{36}$/, { saved_count: 12_000, total_count: 20_000 }),
      press('transfer:import.review.submit'),
    ],
    done: [
      ...IMPORT_REVIEW,
      stubResponse('**/imports/assets?*', { totals: { new_count: 20_000, new_model_count: 240 } }),
      press('transfer:import.review.submit'),
    ],
  },
  export: { options: [press('transfer:datasets.history.description')] },
};
