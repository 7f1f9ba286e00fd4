use std::io::Cursor;

use axum::http::Method;
use axum_test::TestRequest;
use axum_test::multipart::{MultipartForm, Part};
use image::{DynamicImage, ImageFormat};

use super::{ResponseExt, TestUser};

pub fn encode_png(image: &DynamicImage) -> Vec<u8> {
    let mut file = Cursor::new(Vec::new());
    image.write_to(&mut file, ImageFormat::Png).unwrap();
    file.into_inner()
}

impl TestUser {
    pub fn upload_file(&self, file: Vec<u8>) -> TestRequest {
        let form = MultipartForm::new().add_part("file", Part::bytes(file).file_name("photo"));
        self.request(Method::POST, "/media").multipart(form)
    }

    /// Returns the `url` of a new photo.
    pub async fn create_photo(&self) -> String {
        let upload = self.upload_file(encode_png(&DynamicImage::new_rgb8(8, 8))).await.expect_ok();
        upload["url"].as_str().unwrap().to_owned()
    }
}
