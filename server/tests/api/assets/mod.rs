mod batch;
mod changes;
mod edit;
mod list;
mod search_index;
mod tags;
