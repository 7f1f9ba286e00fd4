use sqlx::PgTransaction;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::live::{Change, Topic};
use crate::state::AppState;

/// A change to a user, which is a write to each of their companies. Committing publishes
/// `member.updated`, upon which every open socket checks that its login and membership still exist.
pub(super) struct AccountWrite {
    pub transaction: PgTransaction<'static>,
    changes: Vec<(Uuid, Change)>,
}

impl AccountWrite {
    pub async fn begin(state: &AppState, user_id: Uuid) -> ApiResult<Self> {
        let mut transaction = state.pool.begin().await?;
        let changes = sqlx::query!(
            r#"SELECT company_id AS "company_id!", revision AS "revision!"
               FROM lock_user_companies($1)"#,
            user_id,
        )
        .map(|row| (row.company_id, Change::new(Topic::MemberUpdated, row.revision, &[user_id])))
        .fetch_all(&mut *transaction)
        .await?;
        Ok(Self { transaction, changes })
    }

    pub async fn commit(self, state: &AppState) -> ApiResult<()> {
        self.transaction.commit().await?;
        for (company_id, change) in self.changes {
            state.hub.publish(company_id, change);
        }
        Ok(())
    }
}
