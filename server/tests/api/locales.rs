use std::collections::{BTreeMap, BTreeSet};
use std::fs;
use std::path::Path;

use gearcall_server::http::build_openapi;

/// The enums whose values an export translates, each with the key `word_<value>`.
const EXPORTED_ENUMS: [&str; 6] = [
    "AssetHistoryType",
    "AssetStatus",
    "ClientKind",
    "FinanceEntryKind",
    "QuoteStatus",
    "ScanSource",
];

fn read_files(directory: &Path) -> String {
    let read_path = |path: &Path| {
        if path.is_dir() { read_files(path) } else { fs::read_to_string(path).unwrap() }
    };
    fs::read_dir(directory).unwrap().map(|entry| read_path(&entry.unwrap().path())).collect()
}

/// Returns the text of each message key, by language.
fn read_messages() -> BTreeMap<String, BTreeMap<String, String>> {
    let mut messages = BTreeMap::<_, BTreeMap<_, _>>::new();
    let mut key = "";
    let locales = read_files(Path::new("locales"));
    for (name, text) in locales.lines().filter_map(|line| line.split_once(':')) {
        match name.strip_prefix("  ") {
            Some(language) => {
                messages.entry(key.to_owned()).or_default().insert(language.into(), text.into());
            }
            None => key = name,
        }
    }
    messages
}

/// Returns the first string literal after each use of `problem!` or `translate!`.
fn list_literal_keys() -> BTreeSet<String> {
    let source = read_files(Path::new("src"));
    ["problem!(", "translate!("]
        .iter()
        .flat_map(|call| source.split(call).skip(1))
        .filter_map(|arguments| arguments.trim_start().strip_prefix('"')?.split('"').next())
        .map(str::to_owned)
        .collect()
}

fn list_word_keys() -> BTreeSet<String> {
    let document = serde_json::to_value(build_openapi()).unwrap();
    EXPORTED_ENUMS
        .iter()
        .flat_map(|name| document["components"]["schemas"][name]["enum"].as_array().unwrap())
        .map(|value| format!("word_{}", value.as_str().unwrap()))
        .collect()
}

fn list_placeholders(text: &str) -> BTreeSet<&str> {
    text.split("%{").skip(1).filter_map(|rest| rest.split('}').next()).collect()
}

#[test]
fn the_defined_message_keys_equal_the_used_ones() {
    let defined_keys: BTreeSet<_> = read_messages().into_keys().collect();
    let used_keys = &list_literal_keys() | &list_word_keys();

    assert_eq!(&used_keys - &defined_keys, BTreeSet::new(), "not defined");
    assert_eq!(&defined_keys - &used_keys, BTreeSet::new(), "not used");
}

#[test]
fn every_message_exists_in_every_language() {
    for (key, texts) in read_messages() {
        assert_eq!(Vec::from_iter(texts.keys()), ["en", "es", "pt-BR"], "{key}");
    }
}

#[test]
fn every_translation_has_the_placeholders_of_the_english_message() {
    for (key, texts) in read_messages() {
        for text in texts.values() {
            assert_eq!(list_placeholders(text), list_placeholders(&texts["en"]), "{key}");
        }
    }
}
