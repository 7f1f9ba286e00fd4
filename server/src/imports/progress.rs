//! Lets the app follow an import while its request is still open.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::{Member, can};
use crate::error::ApiResult;
use crate::http::{Json, Path};

#[derive(Serialize, ToSchema)]
pub(super) struct ImportProgress {
    saved_count: i32,
    total_count: i32,
}

/// Returns how far the import with this `import_id` is, or 404 before it has saved any record.
/// Only the import's own response shows that it was committed.
#[utoipa::path(get, path = "/imports/{id}", responses((status = OK, body = ImportProgress)))]
pub(super) async fn get_import_progress(
    member: Member<can::Administer>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ImportProgress>> {
    let mut transaction = member.begin_read().await?;
    let progress = sqlx::query_as!(
        ImportProgress,
        "SELECT saved_count, total_count FROM import_progress WHERE import_id = $1",
        id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    Ok(Json(progress))
}

pub(super) struct ProgressReporter<'a> {
    member: &'a Member<can::Administer>,
    import_id: Option<Uuid>,
    saved_count: usize,
    total_count: usize,
}

impl<'a> ProgressReporter<'a> {
    pub fn new(
        member: &'a Member<can::Administer>,
        import_id: Option<Uuid>,
        total_count: usize,
    ) -> Self {
        Self { member, import_id, saved_count: 0, total_count }
    }

    /// A failure to report does not fail the import.
    pub async fn advance(&mut self, record_count: usize) {
        self.saved_count += record_count;
        if let Some(import_id) = self.import_id
            && let Err(error) = self.store(import_id).await
        {
            tracing::warn!(%error, "cannot store the progress of an import");
        }
    }

    /// Uses a second connection, because the import's writes are invisible until it commits.
    async fn store(&self, import_id: Uuid) -> sqlx::Result<()> {
        let mut transaction = self.member.begin_unlocked_write().await?;
        sqlx::query!(
            "INSERT INTO import_progress (import_id, saved_count, total_count) VALUES ($1, $2, $3)
             ON CONFLICT (company_id) DO UPDATE SET import_id = $1, saved_count = $2, total_count = $3",
            import_id,
            self.saved_count as i32,
            self.total_count as i32,
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await
    }
}
