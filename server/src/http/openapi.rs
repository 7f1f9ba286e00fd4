use utoipa::openapi::security::{ApiKey, ApiKeyValue, Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};

use super::{Cursor, PageSize};
use crate::error::Problem;
use crate::events::PickListClashDetails;
use crate::live::SocketMessage;
use crate::values::{CalendarDate, ShortText, Timestamp};

/// Lists the schemas that appear only in query strings, errors or socket messages. utoipa collects
/// the others from the routes.
#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Gearcall", license(name = "Proprietary")),
    components(schemas(
        CalendarDate,
        Cursor,
        PageSize,
        PickListClashDetails,
        Problem,
        ShortText,
        SocketMessage,
        Timestamp,
    )),
    security(("access_token" = [], "company_id" = [])),
    modifiers(&SecuritySchemes),
)]
pub struct ApiDocument;

struct SecuritySchemes;

impl utoipa::Modify for SecuritySchemes {
    fn modify(&self, document: &mut OpenApi) {
        document.components.get_or_insert_default().add_security_schemes_from_iter([
            ("access_token", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer))),
            (
                "company_id",
                SecurityScheme::ApiKey(ApiKey::Header(ApiKeyValue::new("X-Company-Id"))),
            ),
            ("portal_credential", SecurityScheme::Http(Http::new(HttpAuthScheme::Basic))),
        ]);
    }
}

/// Declares [`Problem`] as the default response of every operation.
pub fn add_error_responses(mut document: OpenApi) -> OpenApi {
    let response = ResponseBuilder::new()
        .description("The request was rejected or failed.")
        .content("application/json", Content::new(Some(Ref::from_schema_name("Problem"))))
        .build();
    for item in document.paths.paths.values_mut() {
        let operations =
            [&mut item.get, &mut item.post, &mut item.put, &mut item.patch, &mut item.delete];
        for operation in operations.into_iter().flatten() {
            operation.responses.responses.insert("default".into(), response.clone().into());
        }
    }
    document
}
