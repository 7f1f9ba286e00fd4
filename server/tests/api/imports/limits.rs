use std::io::{Cursor, Write};

use axum::http::StatusCode;
use sqlx::PgPool;
use zip::write::SimpleFileOptions;

use crate::support::{ResponseExt, TestApp};

async fn assert_refused(pool: PgPool, file: impl AsRef<[u8]>, status: StatusCode, code: &str) {
    let app = TestApp::start(pool).await;

    let response = app.create_company().await.upload("/imports/assets", file).await;

    response.expect_error(status, code);
}

#[sqlx::test]
async fn import_refuses_more_than_200_000_rows(pool: PgPool) {
    let file = format!("unknown\n{}", "x\n".repeat(200_001));
    assert_refused(pool, file, StatusCode::PAYLOAD_TOO_LARGE, "import_too_many_rows").await;
}

#[sqlx::test]
async fn import_refuses_more_than_500_columns(pool: PgPool) {
    let file = format!("name,code\n{}", "x,".repeat(501));
    assert_refused(pool, file, StatusCode::PAYLOAD_TOO_LARGE, "import_too_many_columns").await;
}

#[sqlx::test]
async fn import_refuses_a_small_workbook_that_expands_beyond_the_limit(pool: PgPool) {
    let mut archive = zip::ZipWriter::new(Cursor::new(Vec::new()));
    let options = SimpleFileOptions::default().compression_level(Some(1));
    archive.start_file("xl/sharedStrings.xml", options).unwrap();
    archive.write_all(&vec![b' '; 33 << 20]).unwrap();
    let file = archive.finish().unwrap().into_inner();

    assert_refused(pool, file, StatusCode::PAYLOAD_TOO_LARGE, "import_workbook_too_large").await;
}

#[sqlx::test]
async fn import_refuses_a_damaged_workbook(pool: PgPool) {
    let status = StatusCode::UNPROCESSABLE_ENTITY;
    assert_refused(pool, b"PK\x03\x04 cut off", status, "import_unreadable_workbook").await;
}

#[sqlx::test]
async fn import_refuses_an_html_table_that_was_saved_as_a_workbook(pool: PgPool) {
    let file = "\n<HTML><table><tr><td>Name</td></tr></table></HTML>";
    assert_refused(pool, file, StatusCode::UNPROCESSABLE_ENTITY, "import_unreadable_workbook")
        .await;
}

#[sqlx::test]
async fn import_refuses_utf16_text_with_or_without_a_byte_order_mark(pool: PgPool) {
    for text in ["\u{feff}name\nTruss\n", "name\nTruss\n"] {
        let file: Vec<_> = text.encode_utf16().flat_map(u16::to_le_bytes).collect();
        assert_refused(pool.clone(), file, StatusCode::UNPROCESSABLE_ENTITY, "import_not_utf8")
            .await;
    }
}

#[sqlx::test]
async fn import_refuses_an_empty_file(pool: PgPool) {
    assert_refused(pool, "\n", StatusCode::UNPROCESSABLE_ENTITY, "import_file_empty").await;
}

#[sqlx::test]
async fn import_is_forbidden_to_a_member_who_is_not_an_admin(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let operator = app.add_member(&app.create_company().await, "warehouse").await;

    let response = operator.upload("/imports/assets", "name\nTruss\n").await;

    response.expect_error(StatusCode::FORBIDDEN, "forbidden");
}
