//! One search over assets, clients, quotes and events. Each kind matches as in its own list.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use crate::access::{Member, can};
use crate::assets::{AssetStatus, resolve_tag_values};
use crate::clients::ClientKind;
use crate::error::ApiResult;
use crate::events::EventStatus;
use crate::http::{ApiRouter, Json, Query};
use crate::quotes::QuoteStatus;
use crate::values::ShortText;

const RESULTS_PER_KIND: usize = 8;
/// The extra row shows that more results exist.
const FETCH_COUNT: i64 = RESULTS_PER_KIND as i64 + 1;

pub fn router() -> ApiRouter {
    ApiRouter::new().routes(routes!(search_records))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SearchFilter {
    /// Ignores case and accents. An asset is also found by its whole EPC, NFC UID or label link.
    search: ShortText,
}

#[derive(Serialize, ToSchema)]
struct SearchGroup<T> {
    items: Vec<T>,
    has_more: bool,
}

impl<T> From<Vec<T>> for SearchGroup<T> {
    fn from(mut items: Vec<T>) -> Self {
        let has_more = items.len() > RESULTS_PER_KIND;
        items.truncate(RESULTS_PER_KIND);
        Self { items, has_more }
    }
}

#[derive(Serialize, ToSchema)]
struct AssetMatch {
    id: Uuid,
    name: String,
    code: String,
    status: AssetStatus,
}

#[derive(Serialize, ToSchema)]
struct ClientMatch {
    id: Uuid,
    name: String,
    kind: ClientKind,
    city: String,
}

#[derive(Serialize, ToSchema)]
struct QuoteMatch {
    id: Uuid,
    number: i32,
    name: String,
    client_name: String,
    start_date: NaiveDate,
    status: QuoteStatus,
}

#[derive(Serialize, ToSchema)]
struct EventMatch {
    id: Uuid,
    name: String,
    client_name: String,
    start_at: DateTime<Utc>,
    status: EventStatus,
}

#[derive(Serialize, ToSchema)]
struct SearchResults {
    assets: SearchGroup<AssetMatch>,
    clients: SearchGroup<ClientMatch>,
    quotes: SearchGroup<QuoteMatch>,
    events: SearchGroup<EventMatch>,
}

/// Returns up to 8 results of each kind.
#[utoipa::path(get, path = "/search", params(SearchFilter), responses((status = OK, body = SearchResults)))]
async fn search_records(
    member: Member<can::Read>,
    Query(SearchFilter { search }): Query<SearchFilter>,
) -> ApiResult<Json<SearchResults>> {
    // Each kind has its own transaction, so the four scans run at the same time.
    let (assets, clients, quotes, events) = tokio::try_join!(
        async { search_assets(&mut *member.begin_read().await?, &search).await },
        async { search_clients(&mut *member.begin_read().await?, &search).await },
        async { search_quotes(&mut *member.begin_read().await?, &search).await },
        async { search_events(&mut *member.begin_read().await?, &search).await },
    )?;
    Ok(Json(SearchResults {
        assets: assets.into(),
        clients: clients.into(),
        quotes: quotes.into(),
        events: events.into(),
    }))
}

/// The asset that `search` identifies exactly comes first.
async fn search_assets(connection: &mut PgConnection, search: &str) -> ApiResult<Vec<AssetMatch>> {
    let exact_id = resolve_tag_values(connection, &[search]).await?.pop().flatten();
    let assets = sqlx::query_as!(
        AssetMatch,
        r#"SELECT id, name, code, status AS "status: _" FROM assets
           WHERE id = ANY ((
             SELECT list_asset_ids('code', false, NULL, NULL, NULL, NULL, NULL, $1, $3) || $2::uuid)::uuid[])
           ORDER BY id = $2 DESC, code_key"#,
        search,
        exact_id,
        FETCH_COUNT,
    );
    Ok(assets.fetch_all(connection).await?)
}

async fn search_clients(
    connection: &mut PgConnection,
    search: &str,
) -> ApiResult<Vec<ClientMatch>> {
    let clients = sqlx::query_as!(
        ClientMatch,
        r#"SELECT id, name, kind AS "kind: _", city FROM clients
           WHERE search_text LIKE (SELECT build_search_pattern($1))
           ORDER BY sort_name, id LIMIT $2"#,
        search,
        FETCH_COUNT,
    );
    Ok(clients.fetch_all(connection).await?)
}

async fn search_quotes(connection: &mut PgConnection, search: &str) -> ApiResult<Vec<QuoteMatch>> {
    let quotes = sqlx::query_as!(
        QuoteMatch,
        r#"SELECT quotes.id, number, quotes.name, clients.name AS client_name, start_date,
                  status AS "status: _"
           FROM quotes JOIN clients ON clients.id = client_id
           WHERE quotes.search_text LIKE (SELECT build_search_pattern($1))
              OR clients.sort_name LIKE (SELECT build_search_pattern($1))
           ORDER BY number DESC LIMIT $2"#,
        search,
        FETCH_COUNT,
    );
    Ok(quotes.fetch_all(connection).await?)
}

async fn search_events(connection: &mut PgConnection, search: &str) -> ApiResult<Vec<EventMatch>> {
    let events = sqlx::query_as!(
        EventMatch,
        r#"SELECT events.id, events.name, clients.name AS client_name, start_at,
                  get_event_status(status, start_at) AS "status!: _"
           FROM events JOIN clients ON clients.id = client_id
           WHERE events.search_text LIKE (SELECT build_search_pattern($1))
              OR clients.sort_name LIKE (SELECT build_search_pattern($1))
           ORDER BY start_at DESC, events.id DESC LIMIT $2"#,
        search,
        FETCH_COUNT,
    );
    Ok(events.fetch_all(connection).await?)
}
