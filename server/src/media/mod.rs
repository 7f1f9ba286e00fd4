//! Photos of clients, models, assets and damage. They are stored in the database.

mod jpeg;
mod processing;

use axum::body::{Body, Bytes};
use axum::extract::State;
use axum::http::{HeaderMap, header};
use axum::response::IntoResponse;
use multer::{Constraints, Multipart, SizeLimit};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

pub use self::processing::PhotoProcessor;
use crate::access::{Member, Permission, can};
use crate::error::{ApiError, ApiResult};
use crate::http::{ApiRouter, Json, Path, Query, get_header};
use crate::problem;
use crate::state::AppState;
use crate::values::PhotoUrl;

const MAX_FILE_BYTES: u64 = 5 * 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES: u64 = 16 * 1024;
/// Each of these lets a member attach a photo to some record.
const UPLOAD_PERMISSIONS: [Permission; 3] =
    [Permission::Scan, Permission::ManageAssets, Permission::EditSales];

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(upload_photo)).routes(routes!(get_photo))
}

#[derive(ToSchema)]
struct PhotoUpload {
    /// A JPEG, PNG or WebP image of at most 5 MB.
    #[schema(value_type = String, format = Binary)]
    file: Bytes,
}

#[derive(Serialize, ToSchema)]
struct UploadedPhoto {
    url: PhotoUrl,
}

/// Stores a photo upright, without its metadata, and with a thumbnail.
#[utoipa::path(
    post, path = "/media",
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = UploadedPhoto)),
)]
async fn upload_photo(
    State(state): State<AppState>,
    member: Member<can::Read>,
    headers: HeaderMap,
    body: Body,
) -> ApiResult<Json<UploadedPhoto>> {
    if !UPLOAD_PERMISSIONS.into_iter().any(|permission| member.has_permission(permission)) {
        return Err(ApiError::Forbidden);
    }
    let upload = read_upload(&headers, body).await?;
    let photo = state.photo_processor.process_photo(upload.file).await?;

    // No device lists photos, so an upload needs neither a revision nor the company's write lock.
    let id = Uuid::now_v7();
    let mut transaction = member.begin_unlocked_write().await?;
    sqlx::query!(
        "INSERT INTO media (id, image, thumbnail) VALUES ($1, $2, $3)",
        id,
        photo.image,
        photo.thumbnail,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(UploadedPhoto { url: PhotoUrl(id) }))
}

async fn read_upload(headers: &HeaderMap, body: Body) -> ApiResult<PhotoUpload> {
    let content_type = get_header(headers, "content-type").unwrap_or_default();
    let boundary = multer::parse_boundary(content_type).map_err(build_multipart_error)?;
    let size_limit = SizeLimit::new()
        .per_field(MAX_FILE_BYTES)
        .whole_stream(MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES);
    let constraints = Constraints::new().allowed_fields(vec!["file"]).size_limit(size_limit);
    let mut multipart = Multipart::with_constraints(body.into_data_stream(), boundary, constraints);
    let field = multipart.next_field().await.map_err(build_multipart_error)?;
    let field = field.ok_or_else(processing::build_unreadable_error)?;
    Ok(PhotoUpload { file: field.bytes().await.map_err(build_multipart_error)? })
}

fn build_multipart_error(error: multer::Error) -> ApiError {
    match error {
        multer::Error::FieldSizeExceeded { .. } | multer::Error::StreamSizeExceeded { .. } => {
            let problem = problem!("photo_too_large", limit = MAX_FILE_BYTES >> 20);
            ApiError::TooLarge(problem.on_field("file"))
        }
        error => ApiError::Malformed(problem!("malformed_request", cause = error)),
    }
}

#[derive(Clone, Copy, Deserialize, PartialEq, ToSchema)]
#[serde(rename_all = "snake_case")]
enum PhotoSize {
    Thumbnail,
    Full,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PhotoQuery {
    /// Defaults to `full`.
    #[param(inline)]
    size: Option<PhotoSize>,
}

/// Returns a photo as a JPEG image.
#[utoipa::path(
    get, path = "/media/{id}", params(PhotoQuery),
    responses((status = OK, content_type = "image/jpeg")),
)]
async fn get_photo(
    member: Member<can::Read>,
    Path(id): Path<Uuid>,
    Query(query): Query<PhotoQuery>,
) -> ApiResult<impl IntoResponse> {
    let mut transaction = member.begin_read().await?;
    let jpeg = sqlx::query_scalar!(
        r#"SELECT CASE WHEN $2 THEN thumbnail ELSE image END AS "jpeg!" FROM media WHERE id = $1"#,
        id,
        query.size == Some(PhotoSize::Thumbnail),
    )
    .fetch_one(&mut *transaction)
    .await?;
    let headers = [
        (header::CONTENT_TYPE, "image/jpeg"),
        (header::CACHE_CONTROL, "private, max-age=31536000, immutable"),
        // Keeps a shared browser from showing the cached photo to the next user.
        (header::VARY, "authorization"),
    ];
    Ok((headers, jpeg))
}
