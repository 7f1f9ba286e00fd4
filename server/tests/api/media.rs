use axum::http::StatusCode;
use gearcall_server::access::WriteTransaction;
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, GenericImageView, ImageEncoder};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, encode_png};

/// A little-endian TIFF block with one entry: orientation (0x0112) 6, rotate 90 degrees.
const EXIF_ROTATE_90: &[u8] = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0";

fn encode_rotated_jpeg(width: u32, height: u32) -> Vec<u8> {
    let mut file = Vec::new();
    let mut encoder = JpegEncoder::new(&mut file);
    encoder.set_exif_metadata(EXIF_ROTATE_90.to_vec()).unwrap();
    DynamicImage::new_rgb8(width, height).write_with_encoder(encoder).unwrap();
    file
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
    let stored = upload_and_download(pool, encode_rotated_jpeg(32, 16), "full").await;

    assert_eq!(image::load_from_memory(&stored).unwrap().dimensions(), (16, 32));
}

#[sqlx::test]
async fn upload_strips_the_metadata(pool: PgPool) {
    let has_exif = |file: &[u8]| file.windows(4).any(|window| window == b"Exif");
    let original = encode_rotated_jpeg(32, 16);
    assert!(has_exif(&original));

    assert!(!has_exif(&upload_and_download(pool, original, "full").await));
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
    let mut file = encode_rotated_jpeg(8, 8);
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
