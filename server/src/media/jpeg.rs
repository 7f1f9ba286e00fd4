//! Removes the metadata of a JPEG file without compressing its pixels a second time.

use axum::body::Bytes;
use img_parts::jpeg::markers::{APP0, APP13, COM, DHT, DQT, DRI, EOI, RST0, RST7, SOF0, SOS};
use img_parts::jpeg::{Jpeg, JpegSegment};

/// The segments that hold the pixels of a baseline JPEG.
const PIXEL_MARKERS: [u8; 5] = [SOF0, DHT, DQT, DRI, SOS];

/// Returns `None` unless `file` is a baseline JPEG with one scan and nothing after it.
/// Cameras append further images, which have metadata of their own.
pub fn strip_metadata(file: &Bytes) -> Option<Vec<u8>> {
    let mut jpeg = Jpeg::from_bytes(file.clone()).ok()?;
    // APP14 is not metadata: it names the colour space.
    jpeg.segments_mut().retain(|segment| !matches!(segment.marker(), APP0..=APP13 | COM));
    let is_baseline =
        jpeg.segments().iter().all(|segment| PIXEL_MARKERS.contains(&segment.marker()));
    let scan_data = get_scan_data(file, jpeg.segments().last()?);
    (is_baseline && ends_at_first_marker(scan_data)).then(|| jpeg.encoder().bytes().into())
}

/// Returns the part of `file` that follows the header of its first scan.
fn get_scan_data<'a>(file: &'a [u8], scan: &JpegSegment) -> &'a [u8] {
    &file[file.len() - (scan.len_with_entropy() - scan.len())..]
}

fn ends_at_first_marker(scan_data: &[u8]) -> bool {
    // Within a scan, 0xFF precedes a stuffed zero or a restart marker.
    let is_marker = |pair: &[u8]| pair[0] == 0xFF && !matches!(pair[1], 0 | RST0..=RST7);
    scan_data.windows(2).position(is_marker).is_some_and(|index| scan_data[index + 1..] == [EOI])
}
