use axum::http::StatusCode;
use gearcall_server::access::WriteTransaction;
use image::ColorType::{L8, L16, La8, La16, Rgb8, Rgb16, Rgba8, Rgba16};
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, GenericImageView, ImageEncoder, Rgb, RgbImage};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, encode_png};

/// A little-endian TIFF block with one entry: orientation (0x0112) 6, rotate 90 degrees.
const EXIF_ROTATE_90: &[u8] = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0";

/// The same with orientation 1, upright.
const EXIF_UPRIGHT: &[u8] = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x01\0\0\0\0\0\0\0";

fn encode_jpeg(width: u32, height: u32, exif: &[u8]) -> Vec<u8> {
    let mut file = Vec::new();
    let mut encoder = JpegEncoder::new(&mut file);
    encoder.set_exif_metadata(exif.to_vec()).unwrap();
    let pattern =
        RgbImage::from_fn(width, height, |x, y| Rgb([(x * y) as u8, (x * 9) as u8, y as u8]));
    pattern.write_with_encoder(encoder).unwrap();
    file
}

fn has_exif(file: &[u8]) -> bool {
    file.windows(4).any(|window| window == b"Exif")
}

async fn upload_and_download(pool: PgPool, file: Vec<u8>, size: &str) -> Vec<u8> {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let upload = admin.upload_file(file).await.expect_ok();
    let response = admin.get(upload["url"].as_str().unwrap()).add_query_param("size", size).await;
    response.assert_status_ok().as_bytes().to_vec()
}

#[sqlx::test]
async fn upload_applies_the_exif_rotation(pool: PgPool) {
    let stored = upload_and_download(pool, encode_jpeg(32, 16, EXIF_ROTATE_90), "full").await;

    assert_eq!(image::load_from_memory(&stored).unwrap().dimensions(), (16, 32));
}

#[sqlx::test]
async fn upload_strips_the_metadata(pool: PgPool) {
    let original = encode_jpeg(32, 16, EXIF_ROTATE_90);
    assert!(has_exif(&original));

    assert!(!has_exif(&upload_and_download(pool, original, "full").await));
}

#[sqlx::test]
async fn upload_strips_the_metadata_of_an_upright_jpeg(pool: PgPool) {
    let stored = upload_and_download(pool, encode_jpeg(32, 16, EXIF_UPRIGHT), "full").await;

    assert!(!has_exif(&stored));
}

#[sqlx::test]
async fn upload_strips_an_image_that_is_appended_to_a_jpeg(pool: PgPool) {
    let file = encode_jpeg(32, 16, EXIF_UPRIGHT).repeat(2);

    assert!(!has_exif(&upload_and_download(pool, file, "full").await));
}

#[sqlx::test]
async fn upload_keeps_every_pixel_of_an_upright_jpeg(pool: PgPool) {
    let original = encode_jpeg(64, 48, EXIF_UPRIGHT);

    let stored = upload_and_download(pool, original.clone(), "full").await;

    assert!(
        image::load_from_memory(&stored).unwrap() == image::load_from_memory(&original).unwrap()
    );
}

#[sqlx::test]
async fn upload_scales_an_upright_jpeg_down_to_2048_pixels(pool: PgPool) {
    let stored = upload_and_download(pool, encode_jpeg(4096, 1, EXIF_UPRIGHT), "full").await;

    assert_eq!(image::load_from_memory(&stored).unwrap().dimensions(), (2048, 1));
}

#[sqlx::test]
async fn upload_scales_every_colour_type_of_png(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    for color in [L8, La8, Rgb8, Rgba8, L16, La16, Rgb16, Rgba16] {
        let response = admin.upload_file(encode_png(&DynamicImage::new(2100, 2, color))).await;
        assert_eq!(response.status_code(), StatusCode::OK, "{color:?}");
    }
}

#[sqlx::test]
async fn upload_makes_a_thumbnail_with_the_same_proportions(pool: PgPool) {
    let file = encode_png(&DynamicImage::new_rgb8(512, 64));

    let thumbnail = upload_and_download(pool, file, "thumbnail").await;

    assert_eq!(image::load_from_memory(&thumbnail).unwrap().dimensions(), (256, 32));
}

#[sqlx::test]
async fn upload_turns_transparency_white(pool: PgPool) {
    let stored =
        upload_and_download(pool, encode_png(&DynamicImage::new_rgba8(8, 8)), "full").await;

    assert_eq!(image::load_from_memory(&stored).unwrap().get_pixel(0, 0).0, [255; 4]);
}

#[sqlx::test]
async fn upload_rejects_a_file_over_5_mb(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.create_company().await.upload_file(vec![0; 5 * 1024 * 1024 + 1]).await;

    response.expect_error(StatusCode::PAYLOAD_TOO_LARGE, "photo_too_large");
}

#[sqlx::test]
async fn upload_rejects_a_file_that_is_not_an_image(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.create_company().await.upload_file(b"<svg/>".to_vec()).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "photo_unreadable");
}

#[sqlx::test]
async fn upload_rejects_a_small_file_that_declares_too_many_pixels(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut file = encode_jpeg(8, 8, EXIF_ROTATE_90);
    // The height and the width follow the start-of-frame marker, its length and the precision.
    let offset = file.windows(2).position(|marker| marker == [0xFF, 0xC0]).unwrap() + 5;
    file[offset..offset + 4].copy_from_slice(&[0x3E, 0x80, 0x3E, 0x80]);

    let response = app.create_company().await.upload_file(file).await;

    response.expect_error(StatusCode::UNPROCESSABLE_ENTITY, "photo_has_too_many_pixels");
}

#[sqlx::test]
async fn upload_succeeds_while_the_company_is_locked_for_writing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;
    let _write =
        WriteTransaction::begin(&app.state, admin.company_id, admin.user_id).await.unwrap();

    assert!(admin.create_photo().await.starts_with("/media/"));
}

#[sqlx::test]
async fn get_allows_only_private_caching(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let admin = app.create_company().await;

    let response = admin.get(&admin.create_photo().await).await;

    response.assert_header("cache-control", "private, max-age=31536000, immutable");
}
