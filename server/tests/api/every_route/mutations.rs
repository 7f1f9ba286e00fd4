//! Derives bad requests from a valid one, changing one input of its OpenAPI operation at a time.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use serde_json::{Value, json};
use uuid::Uuid;

use super::case::{Body, RouteCase};

const JSON: &str = "application/json";
const UNKNOWN_ID: Uuid = Uuid::max();

/// A description of the change, and the changed request.
type Mutation = (String, RouteCase);

pub fn list_mutations(document: &Value, case: &RouteCase) -> Vec<Mutation> {
    let operation = &document["paths"][case.template][case.method.as_str().to_lowercase()];
    let mut mutations = mutate_path(case);
    mutations.extend(mutate_query(document, operation, case));
    match &case.body {
        Body::None => {}
        Body::Bytes { content_type, .. } => mutations.extend(replace_body(case, content_type)),
        Body::Json(body) => {
            let schema = &operation["requestBody"]["content"][JSON]["schema"];
            let bodies = mutate_value(document, schema, body, "body".into()).into_iter();
            mutations.extend(
                bodies.map(|(description, body)| (description, case.clone().with_json(body))),
            );
            mutations.extend(replace_body(case, JSON));
        }
    }
    mutations
}

fn mutate_path(case: &RouteCase) -> Vec<Mutation> {
    let mut mutations = Vec::new();
    for index in 0..case.path_parameters.len() {
        for value in ["%00".to_owned(), "%FF".to_owned(), UNKNOWN_ID.to_string()] {
            let mut mutated = case.clone();
            mutated.path_parameters[index] = value.clone();
            mutations.push((format!("path parameter {index} = {value}"), mutated));
        }
    }
    mutations
}

fn mutate_query(document: &Value, operation: &Value, case: &RouteCase) -> Vec<Mutation> {
    let parameters = operation["parameters"].as_array().into_iter().flatten();
    let mut mutations = Vec::new();
    for parameter in parameters.filter(|parameter| parameter["in"] == "query") {
        let name = parameter["name"].as_str().unwrap();
        let values = match name {
            "cursor" => list_bad_cursors(),
            _ => list_bad_values(resolve_schema(document, &parameter["schema"])),
        };
        for value in values {
            let text = value.as_str().map_or_else(|| value.to_string(), str::to_owned);
            let mut mutated = case.clone();
            mutated.query.retain(|(other_name, _)| other_name != name);
            mutated.query.push((name.to_owned(), text));
            mutations.push((format!("query {name} = {value}"), mutated));
        }
    }
    mutations
}

fn replace_body(case: &RouteCase, content_type: &'static str) -> Vec<Mutation> {
    let bodies = [
        ("an empty body", Vec::new()),
        ("a body that is not UTF-8", vec![b'"', 0, 0xFF, b'"']),
        ("a deeply nested body", ["[".repeat(50_000), "]".repeat(50_000)].concat().into()),
        ("an oversized body", vec![b' '; 1024 * 1024 + 1]),
    ];
    bodies
        .map(|(name, bytes)| (name.to_owned(), case.clone().with_bytes(content_type, bytes)))
        .into()
}

/// Returns copies of `value` in which it, or one value nested in it, is bad. The fields that
/// `value` omits are tried too.
fn mutate_value(
    document: &Value,
    schema: &Value,
    value: &Value,
    path: String,
) -> Vec<(String, Value)> {
    let schema = resolve_schema(document, schema);
    let describe = |bad_value: Value| (format!("{path} = {bad_value}"), bad_value);
    let mut mutations: Vec<_> = list_bad_values(schema).into_iter().map(describe).collect();
    match value {
        Value::Object(_) => {
            for (name, field_schema) in list_properties(document, schema) {
                let fields =
                    mutate_value(document, field_schema, &value[name], format!("{path}.{name}"));
                mutations.extend(fields.into_iter().map(|(description, field)| {
                    let mut object = value.clone();
                    object[name] = field;
                    (description, object)
                }));
            }
        }
        Value::Array(items) => {
            for count in [2, 2001] {
                mutations.push((
                    format!("{path} repeated {count} times"),
                    json!(vec![&items[0]; count]),
                ));
            }
            let items = mutate_value(document, &schema["items"], &items[0], format!("{path}[0]"));
            mutations
                .extend(items.into_iter().map(|(description, item)| (description, json!([item]))));
        }
        _ => {}
    }
    mutations
}

/// Follows references, and takes the alternative that is not `null`.
fn resolve_schema<'a>(document: &'a Value, schema: &'a Value) -> &'a Value {
    if let Some(reference) = schema["$ref"].as_str() {
        return resolve_schema(document, document.pointer(&reference[1..]).unwrap());
    }
    let mut alternatives = schema["oneOf"].as_array().into_iter().flatten();
    let alternative = alternatives.find(|alternative| alternative["type"] != "null");
    alternative.map_or(schema, |alternative| resolve_schema(document, alternative))
}

fn list_properties<'a>(document: &'a Value, schema: &'a Value) -> Vec<(&'a String, &'a Value)> {
    let parts = schema["allOf"].as_array().into_iter().flatten();
    let inherited =
        parts.flat_map(|part| list_properties(document, resolve_schema(document, part)));
    inherited.chain(schema["properties"].as_object().into_iter().flatten()).collect()
}

/// Returns values outside `schema`, and the values at its limits.
fn list_bad_values(schema: &Value) -> Vec<Value> {
    let type_name = schema["type"].as_str().or(schema["type"][0].as_str());
    let values = match (type_name, schema["format"].as_str()) {
        _ if schema["enum"].is_array() => schema["enum"].clone(),
        (_, Some("uuid")) => json!([Uuid::nil(), UNKNOWN_ID]),
        (_, Some("date")) => json!(["-200000-01-01", "1900-01-01", "2999-12-31", "+200000-01-01"]),
        (_, Some("date-time")) => json!([
            "-200000-01-01T00:00:00Z",
            "1900-01-01T00:00:00Z",
            "2016-12-31T23:59:60Z",
            "2999-12-31T23:59:59.999999999Z",
        ]),
        (Some("string"), _) => match schema["maxLength"].as_u64() {
            // This character expands to 18 when it is normalised.
            Some(limit) => {
                json!(["", "a\0", "'\"%_\\", "\u{FDFA}".repeat(limit as usize), "9".repeat(20_000)])
            }
            // Decimal strings have no length limit.
            None => json!([
                "",
                "a\0",
                "-1",
                "0.00001",
                "9999999999",
                "9".repeat(28),
                "9".repeat(20_000)
            ]),
        },
        (Some("integer" | "number"), _) => {
            json!([-1, 0, 0.5, schema["minimum"], schema["maximum"], i32::MAX, i64::MIN, i64::MAX])
        }
        (Some("boolean"), _) => json!([true, false]),
        (Some("array"), _) => json!([[]]),
        _ => json!([{}]),
    };
    let mut values = values.as_array().unwrap().clone();
    values.extend([Value::Null, json!([{ "wrong": "type" }])]);
    values.dedup();
    values
}

/// A cursor is opaque in the document. These have the shapes of the server's sort keys.
fn list_bad_cursors() -> Vec<Value> {
    let keys = [
        json!("a\0"),
        json!(i64::MAX),
        json!(i64::MIN),
        json!("-200000-01-01"),
        json!("-200000-01-01T00:00:00Z"),
    ];
    let sort_keys = keys.iter().flat_map(|key| {
        [json!(key), json!([key, UNKNOWN_ID]), json!([key, key]), json!([key, key, UNKNOWN_ID])]
    });
    sort_keys.map(|sort_key| json!(BASE64_URL_SAFE_NO_PAD.encode(sort_key.to_string()))).collect()
}
