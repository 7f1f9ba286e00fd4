//! Turns the lines of a request into priced rows.

use std::collections::HashMap;

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::totals::PricedLine;
use crate::access::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::models::find_or_create_models;
use crate::values::{Currency, Money, Name, ShortText, ensure_max_items};
use crate::{define_integer, problem};

const MAX_LINE_COUNT: usize = 500;

define_integer!(QuoteQuantity, 1..=100_000);
define_integer!(QuoteDayCount, 1..=3650);
define_integer!(SubHiredQuantity, 0..=100_000);

/// An equipment line has `model_id` or `model`. A service line has `description` instead.
#[derive(Deserialize, Serialize, ToSchema)]
pub struct QuoteLineInput {
    model_id: Option<Uuid>,
    /// The name of a model, which is created if it does not exist. `model_id` takes precedence.
    model: Option<Name>,
    #[serde(default)]
    description: ShortText,
    qty: QuoteQuantity,
    /// The days that are charged.
    days: QuoteDayCount,
    /// Per unit and day. Defaults to the model's price on this quote, or else to its day rate.
    unit_price: Option<Money>,
    /// The part of `qty` that comes from `supplier` and not from stock.
    sub_hired_qty: Option<SubHiredQuantity>,
    #[serde(default)]
    supplier: ShortText,
}

impl QuoteLineInput {
    fn get_model_name(&self) -> Option<&str> {
        self.model.as_deref().filter(|_| self.model_id.is_none())
    }

    fn get_sub_hired_qty(&self) -> i32 {
        self.sub_hired_qty.map_or(0, SubHiredQuantity::get)
    }

    fn validate(&self, index: usize, currency: Currency) -> ApiResult<()> {
        let build_field = |name: &str| format!("lines[{index}].{name}");
        if self.model_id.is_none() && self.model.is_none() && self.description.is_empty() {
            let problem = problem!("quote_line_is_blank");
            return Err(ApiError::Invalid(problem.on_field(build_field("description"))));
        }
        if self.get_sub_hired_qty() > self.qty.get() {
            let problem = problem!("sub_hire_exceeds_quantity");
            return Err(ApiError::Invalid(problem.on_field(build_field("sub_hired_qty"))));
        }
        if let Some(unit_price) = self.unit_price {
            currency.check_amount(&build_field("unit_price"), unit_price)?;
        }
        Ok(())
    }
}

/// The lines of a request, with the model and price of each.
pub struct ResolvedLines<'a> {
    inputs: &'a [QuoteLineInput],
    model_ids: Vec<Option<Uuid>>,
    pub priced_lines: Vec<PricedLine>,
}

pub async fn resolve_lines<'a>(
    transaction: &mut WriteTransaction,
    quote_id: Uuid,
    inputs: &'a [QuoteLineInput],
    currency: Currency,
) -> ApiResult<ResolvedLines<'a>> {
    ensure_max_items("lines", inputs, MAX_LINE_COUNT)?;
    for (index, input) in inputs.iter().enumerate() {
        input.validate(index, currency)?;
    }
    let model_ids = resolve_model_ids(transaction, inputs).await?;
    let default_prices = fetch_default_prices(transaction, quote_id, &model_ids).await?;
    let mut priced_lines = Vec::new();
    for (input, model_id) in inputs.iter().zip(&model_ids) {
        let default_price = match model_id {
            Some(id) => *default_prices.get(id).ok_or(ApiError::NotFound)?,
            None => Decimal::ZERO,
        };
        priced_lines.push(PricedLine {
            is_service: model_id.is_none(),
            qty: input.qty.get(),
            days: input.days.get(),
            unit_price: input.unit_price.map_or(default_price, Money::get),
        });
    }
    Ok(ResolvedLines { inputs, model_ids, priced_lines })
}

async fn resolve_model_ids(
    transaction: &mut WriteTransaction,
    inputs: &[QuoteLineInput],
) -> ApiResult<Vec<Option<Uuid>>> {
    let names: Vec<&str> = inputs.iter().filter_map(QuoteLineInput::get_model_name).collect();
    let mut named_models = find_or_create_models(transaction, &names).await?.into_iter();
    let model_ids = inputs.iter().map(|input| match input.get_model_name() {
        Some(_) => named_models.next().map(|model| model.id),
        None => input.model_id,
    });
    Ok(model_ids.collect())
}

/// A price that the quote already has stays frozen when the model's rate changes.
async fn fetch_default_prices(
    connection: &mut PgConnection,
    quote_id: Uuid,
    model_ids: &[Option<Uuid>],
) -> ApiResult<HashMap<Uuid, Decimal>> {
    let prices = sqlx::query!(
        r#"SELECT DISTINCT ON (models.id) models.id, coalesce(unit_price, day_rate) AS "price!"
           FROM models LEFT JOIN quote_lines ON model_id = models.id AND quote_id = $1
           WHERE models.id = ANY ($2) ORDER BY models.id, line_index"#,
        quote_id,
        model_ids as _,
    )
    .fetch_all(connection)
    .await?;
    Ok(prices.into_iter().map(|row| (row.id, row.price)).collect())
}

pub async fn replace_lines(
    connection: &mut PgConnection,
    quote_id: Uuid,
    lines: &ResolvedLines<'_>,
    line_totals: &[Money],
) -> ApiResult<()> {
    let ResolvedLines { inputs, model_ids, priced_lines } = lines;
    sqlx::query!("DELETE FROM quote_lines WHERE quote_id = $1", quote_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO quote_lines (quote_id, model_id, description, qty, days, unit_price, total,
                                  sub_hired_qty, supplier, line_index)
         SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::integer[], $5::integer[],
                                  $6::numeric[], $7::numeric[], $8::integer[], $9::text[])
                           WITH ORDINALITY",
        quote_id,
        model_ids as _,
        &inputs.iter().map(|line| line.description.to_string()).collect::<Vec<_>>(),
        &priced_lines.iter().map(|line| line.qty).collect::<Vec<_>>(),
        &priced_lines.iter().map(|line| line.days).collect::<Vec<_>>(),
        &priced_lines.iter().map(|line| line.unit_price).collect::<Vec<_>>(),
        &line_totals.iter().map(|total| total.get()).collect::<Vec<_>>(),
        &inputs.iter().map(QuoteLineInput::get_sub_hired_qty).collect::<Vec<_>>(),
        &inputs.iter().map(|line| line.supplier.to_string()).collect::<Vec<_>>(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
