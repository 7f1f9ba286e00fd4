use serde_json::{Value, json};

use super::{ResponseExt, TestUser, get_id, merge_fields};

pub fn build_line(model: &str, qty: i32) -> Value {
    json!({ "model": model, "qty": qty, "days": 1 })
}

/// The fields of the quote that totals 444.46.
pub fn build_example_fields() -> Value {
    json!({
        "discount_percent": "12.5",
        "tax_percent": "21",
        "lines": [{ "model": "Par", "qty": 7, "days": 3, "unit_price": "19.99" }],
    })
}

impl TestUser {
    /// Returns the body of a quote for 1 to 2 June 2100.
    pub async fn build_quote_body(&self, overrides: Value) -> Value {
        let body = json!({
            "client_id": self.create_client("Harbour Arts Trust").await["id"],
            "start_date": "2100-06-01",
            "end_date": "2100-06-02",
            "venue": "Pier 4",
        });
        merge_fields(body, overrides)
    }

    pub async fn create_quote(&self, overrides: Value) -> Value {
        self.post("/quotes", self.build_quote_body(overrides).await).await.expect_ok()
    }

    /// Returns the event.
    pub async fn approve_quote(&self, quote: &Value) -> Value {
        self.post(&format!("/quotes/{}/approve", get_id(quote)), json!({})).await.expect_ok()
    }

    /// Loads the quote and saves it with `overrides`.
    pub async fn edit_quote(&self, quote: &Value, overrides: Value) -> axum_test::TestResponse {
        let path = format!("/quotes/{}", get_id(quote));
        let loaded = self.get(&path).await.expect_ok();
        self.put(&path, &loaded, merge_fields(loaded.clone(), overrides)).await
    }
}
