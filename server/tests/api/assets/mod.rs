mod batch;
mod changes;
mod edit;
mod list;
mod tags;
