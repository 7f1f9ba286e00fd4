//! Keyset pagination. A query fetches [`PageSize::fetch_count`] rows after the cursor's sort key.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::{define_integer, problem};

define_integer!(
    /// The number of items in a page; 50 by default.
    PageSize, 1..=1000
);

impl Default for PageSize {
    fn default() -> Self {
        Self(50)
    }
}

impl PageSize {
    /// One more than the page holds: the extra row shows that another page follows.
    pub fn fetch_count(self) -> i64 {
        i64::from(self.0) + 1
    }
}

/// The `next_cursor` of the previous page.
#[derive(Deserialize, Serialize, ToSchema)]
pub struct Cursor(String);

impl Cursor {
    pub fn encode(sort_key: &impl Serialize) -> Self {
        let json = serde_json::to_vec(sort_key).expect("a sort key serialises to JSON");
        Self(URL_SAFE_NO_PAD.encode(json))
    }

    /// `Key` must consist of bounded value types, because a client can alter a cursor.
    pub fn decode<Key: DeserializeOwned>(cursor: Option<&Self>) -> ApiResult<Option<Key>> {
        let Some(Self(text)) = cursor else {
            return Ok(None);
        };
        let json = URL_SAFE_NO_PAD.decode(text).unwrap_or_default();
        serde_json::from_slice(&json)
            .map(Some)
            .map_err(|_| ApiError::Invalid(problem!("invalid_cursor").on_field("cursor")))
    }

    /// Decodes a cursor that was encoded from `(order, key)`, and rejects one of another `order`.
    pub fn decode_sorted<Order: DeserializeOwned + PartialEq, Key: DeserializeOwned>(
        cursor: Option<&Self>,
        order: Order,
    ) -> ApiResult<Option<Key>> {
        let (cursor_order, key) = Self::decode::<(Order, Key)>(cursor)?.unzip();
        if cursor_order.is_some_and(|cursor_order| cursor_order != order) {
            return Err(ApiError::Invalid(problem!("cursor_sort_mismatch").on_field("cursor")));
        }
        Ok(key)
    }
}

#[derive(Serialize, ToSchema)]
pub struct Page<T> {
    pub items: Vec<T>,
    /// `null` on the last page.
    #[schema(required)]
    pub next_cursor: Option<Cursor>,
}

impl<T> Page<T> {
    pub fn new<Key: Serialize>(
        mut items: Vec<T>,
        size: PageSize,
        get_sort_key: impl FnOnce(&T) -> Key,
    ) -> Self {
        let has_next_page = items.len() > size.0 as usize;
        items.truncate(size.0 as usize);
        let last_item = items.last().filter(|_| has_next_page);
        let next_cursor = last_item.map(|item| Cursor::encode(&get_sort_key(item)));
        Self { items, next_cursor }
    }

    /// Wraps a list that is short enough to return whole.
    pub fn complete(items: Vec<T>) -> Self {
        Self { items, next_cursor: None }
    }

    /// Replaces the items, such as ids by their records, and keeps the cursor.
    pub fn with_items<Item>(self, items: Vec<Item>) -> Page<Item> {
        Page { items, next_cursor: self.next_cursor }
    }
}
