//! Converts an upload, so that nothing of the original file but its pixels is stored.

use std::io::Cursor;
use std::sync::Arc;

use anyhow::Context;
use axum::body::Bytes;
use fast_image_resize::{FilterType, ResizeAlg, ResizeOptions, Resizer};
use image::error::{EncodingError, LimitError, LimitErrorKind};
use image::metadata::Orientation;
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, ImageResult, Limits, Pixel,
    Rgb, RgbImage, Rgba,
};
use jpeg_encoder::{ColorType, Encoder};
use tokio::sync::Semaphore;

use super::jpeg::strip_metadata;
use crate::error::{ApiError, ApiResult};
use crate::problem;

const MAX_MEGAPIXELS: u64 = 25;
const MAX_DECODED_BYTES: u64 = MAX_MEGAPIXELS * 1_000_000 * 4;
const IMAGE_MAX_DIMENSION: u32 = 2048;
const THUMBNAIL_MAX_DIMENSION: u32 = 256;
const JPEG_QUALITY: u8 = 82;
/// A larger file is compressed again, to save space.
const MAX_KEPT_FILE_BYTES: usize = 1024 * 1024;
const MAX_QUEUED_PHOTOS: usize = 16;

pub struct ProcessedPhoto {
    pub image: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

/// Decodes one photo at a time and limits the queue, which bounds the memory that uploads take.
pub struct PhotoProcessor {
    permits: Arc<Semaphore>,
    queue_slots: Semaphore,
}

impl Default for PhotoProcessor {
    fn default() -> Self {
        Self {
            permits: Arc::new(Semaphore::new(1)),
            queue_slots: Semaphore::new(MAX_QUEUED_PHOTOS),
        }
    }
}

impl PhotoProcessor {
    pub async fn process_photo(&self, file: Bytes) -> ApiResult<ProcessedPhoto> {
        let _queue_slot = self.queue_slots.try_acquire().map_err(|_| ApiError::Unavailable)?;
        let permit =
            Arc::clone(&self.permits).acquire_owned().await.context("the semaphore is closed")?;
        let result = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            convert_photo(&file)
        });
        result.await.context("photo processing panicked")?.map_err(|error| match error {
            ImageError::Limits(_) => ApiError::Invalid(
                problem!("photo_has_too_many_pixels", limit = MAX_MEGAPIXELS).on_field("file"),
            ),
            _ => build_unreadable_error(),
        })
    }
}

pub fn build_unreadable_error() -> ApiError {
    ApiError::Invalid(problem!("photo_unreadable").on_field("file"))
}

fn convert_photo(file: &Bytes) -> ImageResult<ProcessedPhoto> {
    let mut limits = Limits::default();
    limits.max_alloc = Some(MAX_DECODED_BYTES);
    let mut reader = ImageReader::new(Cursor::new(file)).with_guessed_format()?;
    reader.limits(limits);
    let mut decoder = reader.into_decoder()?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_MEGAPIXELS * 1_000_000
        || decoder.total_bytes() > MAX_DECODED_BYTES
    {
        return Err(ImageError::Limits(LimitError::from_kind(LimitErrorKind::DimensionError)));
    }
    let orientation = decoder.orientation()?;
    // The app sends such files.
    let is_ready = orientation == Orientation::NoTransforms
        && width.max(height) <= IMAGE_MAX_DIMENSION
        && file.len() <= MAX_KEPT_FILE_BYTES;
    let mut image = scale_down(DynamicImage::from_decoder(decoder)?, IMAGE_MAX_DIMENSION);
    image.apply_orientation(orientation);
    let image = remove_transparency(image);
    Ok(ProcessedPhoto {
        image: match is_ready.then(|| strip_metadata(file)).flatten() {
            Some(stripped) => stripped,
            None => encode_jpeg(&image)?,
        },
        thumbnail: encode_jpeg(&scale_down(image, THUMBNAIL_MAX_DIMENSION))?,
    })
}

fn scale_down(image: DynamicImage, max_dimension: u32) -> DynamicImage {
    let scale = f64::from(max_dimension) / f64::from(image.width().max(image.height()));
    if scale >= 1.0 {
        return image;
    }
    let [width, height] = [image.width(), image.height()]
        .map(|dimension| (f64::from(dimension) * scale).round().max(1.0) as u32);
    let mut scaled = DynamicImage::new(width, height, image.color());
    // Weighting by alpha would copy the whole image.
    let options =
        ResizeOptions::new().resize_alg(ResizeAlg::Convolution(FilterType::Box)).use_alpha(false);
    Resizer::new().resize(&image, &mut scaled, &options).expect("both images have one colour type");
    scaled
}

/// JPEG has no alpha channel. Without this, a logo's transparent background would turn black.
fn remove_transparency(image: DynamicImage) -> DynamicImage {
    if !image.color().has_alpha() {
        return image.into_rgb8().into();
    }
    let source = image.into_rgba8();
    let blend_over_white = |x, y| -> Rgb<u8> {
        let mut pixel = Rgba([u8::MAX; 4]);
        pixel.blend(source.get_pixel(x, y));
        pixel.to_rgb()
    };
    RgbImage::from_fn(source.width(), source.height(), blend_over_white).into()
}

fn encode_jpeg(image: &DynamicImage) -> ImageResult<Vec<u8>> {
    let mut jpeg = Vec::new();
    // Each dimension is at most IMAGE_MAX_DIMENSION.
    let (width, height) = (image.width() as u16, image.height() as u16);
    Encoder::new(&mut jpeg, JPEG_QUALITY)
        .encode(image.as_bytes(), width, height, ColorType::Rgb)
        .map_err(|error| ImageError::Encoding(EncodingError::new(ImageFormat::Jpeg.into(), error)))?;
    Ok(jpeg)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn full_queue_refuses_a_photo() {
        let processor = PhotoProcessor::default();
        let _slots = processor.queue_slots.acquire_many(MAX_QUEUED_PHOTOS as u32).await.unwrap();

        let result = processor.process_photo(Bytes::new()).await;

        assert!(matches!(result, Err(ApiError::Unavailable)));
    }
}
