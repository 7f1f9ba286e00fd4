use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::translate;

const PATH_PREFIX: &str = "/media/";

/// The `url` that `POST /media` returned, relative to the server's address.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String)]
#[sqlx(transparent)]
pub struct PhotoUrl(pub Uuid);

impl PhotoUrl {
    pub fn media_id(self) -> Uuid {
        self.0
    }
}

impl TryFrom<String> for PhotoUrl {
    type Error = String;

    fn try_from(url: String) -> Result<Self, String> {
        url.strip_prefix(PATH_PREFIX)
            .and_then(|media_id| media_id.parse().ok())
            .map(Self)
            .ok_or_else(|| translate!("invalid_photo_url"))
    }
}

impl From<PhotoUrl> for String {
    fn from(url: PhotoUrl) -> Self {
        format!("{PATH_PREFIX}{}", url.0)
    }
}
