mod bulk;
mod changes;
mod inventory;
mod late_scans;
mod lifecycle;
mod resolutions;
mod returns;
mod scans;
