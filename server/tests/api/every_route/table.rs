//! A valid request for every route, with the roles that may send it. The roles restate the table in
//! docs/accounts.md, independently of the server's code. A route whose permission depends on its
//! input has a line for each permission.

use chrono::Utc;
use image::DynamicImage;
use serde_json::{Value, json};
use uuid::Uuid;

use super::case::Access::{self, Portal, Public, Roles, SignedIn};
use super::case::{RouteCase, route};
use super::records::{END_AT, RESET_CODE, Records, START_AT};
use crate::support::{PASSWORD, encode_png};

const READ: Access = Roles(&["admin", "commercial", "warehouse", "field", "finance"]);
const SCAN: Access = Roles(&["admin", "warehouse", "field"]);
const MANAGE_ASSETS: Access = Roles(&["admin", "warehouse"]);
const EDIT_PICK_LISTS: Access = Roles(&["admin", "commercial", "warehouse"]);
const EDIT_SALES: Access = Roles(&["admin", "commercial"]);
const READ_FINANCE: Access = Roles(&["admin", "commercial", "finance"]);
const EDIT_FINANCE: Access = Roles(&["admin", "finance"]);
const ADMINISTER: Access = Roles(&["admin"]);
/// Both `SCAN` and `EDIT_PICK_LISTS`.
const EDIT_PICK_LIST_IN_CHECK: Access = Roles(&["admin", "warehouse"]);
/// Any of `SCAN`, `MANAGE_ASSETS` and `EDIT_SALES`.
const ATTACH_PHOTOS: Access = Roles(&["admin", "commercial", "warehouse", "field"]);

const DATE_RANGE: &str = "start_date=2030-01-01&end_date=2030-12-31";

pub fn list_route_cases(records: &Records) -> Vec<RouteCase> {
    let areas = [
        list_account_cases,
        list_company_cases,
        list_asset_cases,
        list_check_cases,
        list_portal_cases,
        list_event_cases,
        list_sales_cases,
        list_transfer_cases,
    ];
    areas.iter().flat_map(|list_cases| list_cases(&records.by_name)).collect()
}

#[rustfmt::skip]
fn list_account_cases(records: &Value) -> Vec<RouteCase> {
    let email = &records["login"]["user"]["email"];
    let refresh_token = json!({ "refresh_token": records["login"]["refresh_token"] });
    let invite_code = json!({ "code": records["invite"]["code"] });
    vec![
        route("GET /health", Public),
        route("POST /auth/signup", Public).with_json(json!({ "email": "new@example.com", "password": PASSWORD })),
        route("POST /auth/login", Public).with_json(json!({ "email": email, "password": PASSWORD })),
        route("POST /auth/refresh", Public).with_json(refresh_token.clone()),
        route("POST /auth/logout", Public).with_json(refresh_token),
        route("POST /auth/forgot-password", Public).with_json(json!({ "email": email })),
        route("POST /auth/reset-password", Public).with_json(json!({ "email": email, "code": RESET_CODE, "password": PASSWORD })),
        route("POST /invites/preview", Public).with_json(invite_code.clone()),
        route("POST /invites/accept", SignedIn).with_json(invite_code).with_accepted_error("invite_for_other_email"),
        route("GET /account", SignedIn),
        route("PUT /account", SignedIn).with_json(json!({ "name": "Operator" })),
        route("POST /account/password", SignedIn).with_json(json!({ "current_password": PASSWORD, "new_password": PASSWORD })),
        route("POST /account/delete", SignedIn).with_json(json!({ "current_password": PASSWORD })),
    ]
}

#[rustfmt::skip]
fn list_company_cases(records: &Value) -> Vec<RouteCase> {
    let (company, invite) = (&records["company"], &records["invite"]);
    let settings = json!({ "name": "Northlight", "time_zone": "UTC", "currency": "USD" });
    let photo_form = [
        b"--boundary\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n".as_slice(),
        &encode_png(&DynamicImage::new_rgb8(8, 8)),
        b"\r\n--boundary--\r\n",
    ];
    vec![
        route("GET /companies", SignedIn),
        route("POST /companies", SignedIn).with_json(settings.clone()),
        route("GET /company/settings", READ),
        route("PUT /company/settings", ADMINISTER).with_query("expected_revision=0").with_json(settings),
        route("GET /members", ADMINISTER),
        route("PUT /members/{id}", ADMINISTER).with_revised_record(&records["member"]).with_json(json!({ "role": "finance", "active": true })),
        route("GET /companies/{id}/invites", ADMINISTER).with_record(company),
        route("POST /companies/{id}/invites", ADMINISTER).with_record(company).with_json(json!({ "email": "new@example.com", "role": "field" })),
        route("POST /companies/{id}/invites/{invite_id}/resend", ADMINISTER).with_record(company).with_record(invite),
        route("DELETE /companies/{id}/invites/{invite_id}", ADMINISTER).with_record(company).with_record(invite),
        route("POST /media", ATTACH_PHOTOS).with_bytes("multipart/form-data; boundary=boundary", photo_form.concat()),
        route("GET /media/{id}", READ).with_record(&records["photo"]),
        route("GET /sync/state", READ),
        route("GET /sync/pick-lists/{event_id}", READ).with_record(&records["event"]),
    ]
}

#[rustfmt::skip]
fn list_asset_cases(records: &Value) -> Vec<RouteCase> {
    let (asset, case, model, folder) = (&records["asset"], &records["case"], &records["model"], &records["folder"]);
    let dmx = json!({ "footprint": 16, "universe": 1, "address": 1 });
    let asset_input = json!({ "code": "NEW-1", "model": "Wash", "folder_id": folder["id"], "dmx": dmx, "photo_url": records["photo"]["url"] });
    let batch = json!({ "model": "Wash", "quantity": 2, "code_prefix": "NEW-", "folder_id": folder["id"], "dmx": dmx });
    let build_move = |status| json!({ "moves": [{ "id": Uuid::now_v7(), "asset_id": asset["id"], "status": status, "at": Utc::now() }] });
    vec![
        route("GET /folders", READ),
        route("POST /folders", ADMINISTER).with_json(json!({ "name": "Lighting", "parent_id": folder["id"] })),
        route("PUT /folders/{id}", ADMINISTER).with_revised_record(folder).with_json(json!({ "name": "Lighting" })),
        route("DELETE /folders/{id}", ADMINISTER).with_record(&records["unused_folder"]),
        route("GET /models", READ),
        route("GET /models/{id}", READ).with_record(model),
        route("POST /models", MANAGE_ASSETS).with_json(json!({ "name": "Wash" })),
        route("PUT /models/{id}", MANAGE_ASSETS).with_revised_record(model).with_json(json!({ "name": "Wash" })),
        route("PUT /models/{id}", EDIT_SALES).with_revised_record(model).with_json(json!({ "name": model["name"], "day_rate": "5" })),
        route("DELETE /models/{id}", ADMINISTER).with_record(&records["unused_model"]),
        route("GET /assets", READ),
        route("GET /assets/changes", READ),
        route("GET /assets/counts", READ),
        route("GET /assets/lookup", READ).with_query(&format!("tag_value={}", asset["code"].as_str().unwrap())),
        route("GET /assets/{id}", READ).with_record(asset),
        route("GET /assets/{id}/history", READ).with_record(asset),
        route("GET /assets/{id}/contents", READ).with_record(case),
        route("POST /assets", MANAGE_ASSETS).with_json(asset_input.clone()),
        route("PUT /assets/{id}", MANAGE_ASSETS).with_revised_record(asset).with_json(asset_input),
        route("DELETE /assets/{id}", ADMINISTER).with_record(asset),
        route("POST /assets/batch", MANAGE_ASSETS).with_json(batch.clone()),
        route("POST /assets/batch/preview", MANAGE_ASSETS).with_json(batch),
        route("POST /assets/folder-moves", MANAGE_ASSETS).with_json(json!({ "asset_ids": [asset["id"]], "folder_id": records["unused_folder"]["id"] })),
        route("PUT /assets/{id}/nfc-tag", MANAGE_ASSETS).with_record(asset).with_json(json!({ "nfc_uid": "04A1B2C3D4E5F6" })),
        route("PUT /assets/{id}/rfid-tag", MANAGE_ASSETS).with_record(asset).with_json(json!({ "rfid_epc": "E28011700000020A1B2C3D4E" })),
        route("POST /assets/moves", SCAN).with_json(build_move("maintenance")),
        route("POST /assets/{id}/pack", SCAN).with_record(case).with_json(json!({ "asset_ids": [asset["id"]] })),
        route("POST /assets/{id}/unpack", SCAN).with_record(case).with_json(json!({ "asset_ids": [records["packed_asset"]["id"]] })),
    ]
}

#[rustfmt::skip]
fn list_check_cases(records: &Value) -> Vec<RouteCase> {
    let (dispatch, inventory, finished) = (&records["dispatch"], &records["inventory"], &records["finished_check"]);
    let (asset, unlisted_id) = (&records["picked_asset"], &records["unlisted_asset"]["id"]);
    let (id, at) = (Uuid::now_v7(), Utc::now());
    let scans = json!({ "device_id": "device", "scans": [{ "id": id, "tag_value": asset["code"], "source": "qr", "at": at }] });
    let undos = json!({ "device_id": "device", "undos": [{ "id": id, "asset_id": unlisted_id, "at": at }] });
    let counts = json!({ "device_id": "device", "counts": [{ "id": id, "model_id": records["bulk_model"]["id"], "delta": 1 }] });
    let damage = json!({ "device_id": "device", "reports": [{ "id": id, "asset_id": records["dispatched_asset"]["id"], "at": at }] });
    let resolutions = json!({ "items": [{ "item_id": unlisted_id, "resolution": "add" }] });
    vec![
        route("GET /checks", READ),
        route("GET /checks/{id}", READ).with_record(dispatch),
        route("GET /checks/{id}/changes", READ).with_record(dispatch),
        route("GET /checks/{id}/resolutions", READ).with_record(dispatch),
        route("GET /checks/{id}/report", READ).with_record(finished),
        route("GET /checks/{id}/report/items", READ).with_record(finished),
        route("POST /checks", SCAN).with_json(json!({ "kind": "dispatch", "event_id": records["unused_event"]["id"] })),
        route("POST /checks", MANAGE_ASSETS).with_json(json!({ "kind": "inventory", "folder_id": records["folder"]["id"] })),
        route("POST /checks/{id}/scans", SCAN).with_record(dispatch).with_json(scans.clone()),
        route("POST /checks/{id}/scans", MANAGE_ASSETS).with_record(inventory).with_json(scans),
        route("POST /checks/{id}/undos", SCAN).with_record(dispatch).with_json(undos),
        route("POST /checks/{id}/bulk-counts", SCAN).with_record(dispatch).with_json(counts),
        route("POST /checks/{id}/damage-reports", SCAN).with_record(&records["return"]).with_json(damage),
        route("POST /checks/{id}/presence", SCAN).with_record(dispatch).with_json(json!({ "device_id": "device" })),
        route("POST /checks/{id}/resolutions", EDIT_PICK_LIST_IN_CHECK).with_record(dispatch).with_json(resolutions),
        route("POST /checks/{id}/losses", MANAGE_ASSETS).with_record(finished).with_json(json!({ "asset_ids": [asset["id"]], "model_ids": [records["bulk_model"]["id"]] })),
        route("POST /checks/{id}/finish", SCAN).with_record(dispatch),
        route("POST /checks/{id}/finish", MANAGE_ASSETS).with_record(inventory),
        route("POST /checks/{id}/cancel", SCAN).with_record(dispatch),
        route("POST /checks/{id}/cancel", MANAGE_ASSETS).with_record(inventory),
    ]
}

#[rustfmt::skip]
fn list_portal_cases(records: &Value) -> Vec<RouteCase> {
    let portal = &records["portal"];
    vec![
        route("GET /portals", READ),
        route("GET /portals/{id}", READ).with_record(portal),
        route("POST /portals", ADMINISTER).with_json(json!({ "name": "Dock" })),
        route("PUT /portals/{id}", ADMINISTER).with_revised_record(portal).with_json(json!({ "name": "Dock" })),
        route("DELETE /portals/{id}", ADMINISTER).with_record(portal),
        route("POST /portals/{id}/credential", ADMINISTER).with_record(portal),
        route("DELETE /portals/{id}/credential", ADMINISTER).with_record(portal),
        route("POST /portals/{id}/attach", SCAN).with_record(&records["unused_portal"]).with_json(json!({ "check_id": records["return"]["id"] })),
        route("POST /portals/{id}/detach", SCAN).with_record(portal),
        route("POST /portal-reads", Portal).with_json(json!([{ "data": { "idHex": "E28011700000020A1B2C3D4E" } }])),
    ]
}

#[rustfmt::skip]
fn list_event_cases(records: &Value) -> Vec<RouteCase> {
    let (event, staff, vehicle) = (&records["event"], &records["staff"], &records["vehicle"]);
    let event_input = json!({ "client_id": records["client"]["id"], "name": "Gala", "start_at": START_AT, "end_at": END_AT });
    let vehicle_input = json!({ "plate": "AB-3", "capacity_kg": 500 });
    vec![
        route("GET /events", READ),
        route("GET /events/{id}", READ).with_record(event),
        route("GET /events/{id}/crew", READ).with_record(event),
        route("POST /events", EDIT_SALES).with_json(event_input.clone()),
        route("PUT /events/{id}", EDIT_SALES).with_revised_record(event).with_json(event_input),
        route("DELETE /events/{id}", ADMINISTER).with_record(&records["unused_event"]),
        route("POST /events/{id}/cancel", EDIT_SALES).with_record(event),
        route("POST /events/{id}/close", EDIT_SALES).with_record(&records["returned_event"]),
        route("PUT /events/{id}/staff/{staff_id}", EDIT_SALES).with_record(event).with_record(&records["unused_staff"]),
        route("DELETE /events/{id}/staff/{staff_id}", EDIT_SALES).with_record(event).with_record(staff),
        route("PUT /events/{id}/vehicles/{vehicle_id}", EDIT_SALES).with_record(event).with_record(&records["unused_vehicle"]),
        route("DELETE /events/{id}/vehicles/{vehicle_id}", EDIT_SALES).with_record(event).with_record(vehicle),
        route("GET /events/{id}/pick-list", READ).with_record(event),
        route("GET /events/{id}/pick-items", READ).with_record(event),
        route("POST /events/{id}/pick-items", EDIT_PICK_LISTS).with_record(event).with_json(json!({ "asset_ids": [records["case"]["id"]] })),
        route("POST /events/{id}/pick-items/remove", EDIT_PICK_LISTS).with_record(event).with_json(json!({ "asset_ids": [records["picked_asset"]["id"]] })),
        route("POST /events/{id}/pick-models", EDIT_PICK_LISTS).with_record(event).with_json(json!({ "models": [{ "model_id": records["bulk_model"]["id"], "quantity": 2 }] })),
        route("GET /staff", READ),
        route("GET /staff/{id}", READ).with_record(staff),
        route("POST /staff", EDIT_SALES).with_json(json!({ "name": "Rigger" })),
        route("PUT /staff/{id}", EDIT_SALES).with_revised_record(staff).with_json(json!({ "name": "Rigger" })),
        route("DELETE /staff/{id}", ADMINISTER).with_record(&records["unused_staff"]),
        route("GET /vehicles", READ),
        route("GET /vehicles/{id}", READ).with_record(vehicle),
        route("POST /vehicles", EDIT_SALES).with_json(vehicle_input.clone()),
        route("PUT /vehicles/{id}", EDIT_SALES).with_revised_record(vehicle).with_json(vehicle_input),
        route("DELETE /vehicles/{id}", ADMINISTER).with_record(&records["unused_vehicle"]),
    ]
}

#[rustfmt::skip]
fn list_sales_cases(records: &Value) -> Vec<RouteCase> {
    let (client, quote, entry) = (&records["client"], &records["quote"], &records["entry"]);
    let client_input = json!({ "kind": "company", "name": "Beacon Hall", "photo_url": records["photo"]["url"] });
    let lines = json!([{ "model_id": records["model"]["id"], "qty": 2, "days": 2, "unit_price": "19.99" }]);
    let quote_input = json!({ "client_id": client["id"], "start_date": "2030-06-01", "end_date": "2030-06-02", "lines": lines });
    let entry_input = json!({ "kind": "payable", "amount": "5", "due_date": "2030-06-01", "event_id": records["event"]["id"] });
    vec![
        route("GET /clients", READ),
        route("GET /clients/cities", READ),
        route("GET /clients/{id}", READ).with_record(client),
        route("POST /clients", EDIT_SALES).with_json(client_input.clone()),
        route("PUT /clients/{id}", EDIT_SALES).with_revised_record(client).with_json(client_input),
        route("DELETE /clients/{id}", ADMINISTER).with_record(&records["unused_client"]),
        route("GET /availability", READ).with_query(&format!("start_at={START_AT}&end_at={END_AT}")),
        route("GET /availability/dates", READ).with_query(DATE_RANGE),
        route("GET /models/{id}/availability", READ).with_record(&records["model"]).with_query("start_date=2030-06-01&day_count=7"),
        route("GET /quotes", READ),
        route("GET /quotes/{id}", READ).with_record(quote),
        route("POST /quotes", EDIT_SALES).with_json(quote_input.clone()),
        route("PUT /quotes/{id}", EDIT_SALES).with_revised_record(quote).with_json(quote_input),
        route("DELETE /quotes/{id}", ADMINISTER).with_record(quote),
        route("POST /quotes/{id}/approve", EDIT_SALES).with_record(quote),
        route("POST /quotes/{id}/duplicate", EDIT_SALES).with_record(quote),
        route("POST /quotes/{id}/status", EDIT_SALES).with_record(quote).with_json(json!({ "status": "sent" })),
        route("POST /quotes/{id}/receivable", EDIT_FINANCE).with_record(&records["approved_quote"]),
        route("GET /finance/summary", READ_FINANCE),
        route("GET /finance/entries", READ_FINANCE),
        route("GET /finance/entries/{id}", READ_FINANCE).with_record(entry),
        route("POST /finance/entries", EDIT_FINANCE).with_json(entry_input.clone()),
        route("PUT /finance/entries/{id}", EDIT_FINANCE).with_revised_record(entry).with_json(entry_input),
        route("POST /finance/entries/{id}/payment", EDIT_FINANCE).with_record(entry).with_json(json!({ "paid": true })),
        route("DELETE /finance/entries/{id}", ADMINISTER).with_record(entry),
    ]
}

#[rustfmt::skip]
fn list_transfer_cases(records: &Value) -> Vec<RouteCase> {
    const FILE: &str = "application/octet-stream";
    let (asset_rows, client_rows) = ("code,name,model\nNEW-1,Wash,Wash\n", "name,city\nBeacon Hall,Lisbon\n");
    let export = |dataset, access| route("GET /exports/{dataset}", access).with_segment(dataset).with_query("format=csv");
    vec![
        route("POST /imports/assets/preview", ADMINISTER).with_bytes(FILE, asset_rows),
        route("POST /imports/assets", ADMINISTER).with_bytes(FILE, asset_rows),
        route("POST /imports/clients/preview", ADMINISTER).with_bytes(FILE, client_rows),
        route("POST /imports/clients", ADMINISTER).with_bytes(FILE, client_rows),
        route("GET /imports/{id}", ADMINISTER).with_record(&records["import"]),
        export("assets", ADMINISTER),
        export("history", ADMINISTER),
        export("clients", ADMINISTER),
        export("quotes", ADMINISTER),
        export("quote_lines", ADMINISTER),
        export("finance", READ_FINANCE),
        route("GET /reports/losses", READ_FINANCE).with_query(DATE_RANGE),
        route("GET /reports/revenue", READ_FINANCE).with_query(DATE_RANGE),
        route("GET /reports/utilisation", READ_FINANCE).with_query(DATE_RANGE),
        route("GET /search", READ).with_query("search=priv"),
    ]
}
