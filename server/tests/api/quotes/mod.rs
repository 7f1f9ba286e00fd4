mod approval;
mod editing;
