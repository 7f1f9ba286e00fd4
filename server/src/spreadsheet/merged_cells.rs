//! A workbook stores the value of a merged range only in its top-left cell.

use std::collections::BTreeMap;

use calamine::Dimensions;

use super::Cell;

/// Repeats the value of each merged range in the range's later rows. Rows must come in order.
pub struct MergedCellTracker<'a> {
    /// Sorted by `start`.
    ranges: &'a [Dimensions],
    /// The last row index and the value of the latest merged range, by column index.
    latest_ranges: BTreeMap<usize, (u32, Cell)>,
}

impl<'a> MergedCellTracker<'a> {
    pub fn new(ranges: &'a [Dimensions]) -> Self {
        Self { ranges, latest_ranges: BTreeMap::new() }
    }

    /// Records `cell` if a range starts at `position`, a row index and a column index.
    pub fn track_cell(&mut self, position: (u32, u32), cell: &mut Cell) {
        if let Ok(index) = self.ranges.binary_search_by_key(&position, |range| range.start) {
            let (last_row_index, last_column_index) = self.ranges[index].end;
            cell.merged_column_count = last_column_index.saturating_sub(position.1) as usize;
            let continuation = Cell { is_continuation: true, ..cell.clone() };
            self.latest_ranges.insert(position.1 as usize, (last_row_index, continuation));
        }
    }

    /// Returns the cells that earlier rows give to the row `row_index`, by column index.
    pub fn list_continuations(&mut self, row_index: u32) -> Vec<Cell> {
        self.latest_ranges.retain(|_, (last_row_index, _)| *last_row_index >= row_index);
        let mut cells = Vec::new();
        for (&column_index, (_, cell)) in &self.latest_ranges {
            cells.resize_with(column_index, Cell::default);
            cells.push(cell.clone());
        }
        cells
    }
}
