use std::collections::BTreeSet;
use std::fs;
use std::path::Path;

fn read_files(directory: &Path) -> String {
    let paths = fs::read_dir(directory).unwrap().map(|entry| entry.unwrap().path());
    paths
        .map(
            |path| {
                if path.is_dir() { read_files(&path) } else { fs::read_to_string(path).unwrap() }
            },
        )
        .collect()
}

/// Returns the first string literal after each use of `problem!` or `translate!`.
fn list_used_message_keys() -> BTreeSet<String> {
    let source = read_files(Path::new("src"));
    ["problem!(", "translate!("]
        .iter()
        .flat_map(|call| source.split(call).skip(1))
        .filter_map(|arguments| arguments.trim_start().strip_prefix('"')?.split('"').next())
        .map(str::to_owned)
        .collect()
}

#[test]
fn every_message_key_in_the_source_exists_in_every_language() {
    let locales = read_files(Path::new("locales"));
    let is_translated = |key: &String| {
        let entry = locales.split(&format!("\n{key}:\n")).nth(1).unwrap_or_default();
        let lines: Vec<_> =
            entry.lines().take_while(|line| line.is_empty() || line.starts_with(' ')).collect();
        ["  en:", "  pt-BR:", "  es:"]
            .iter()
            .all(|prefix| lines.iter().any(|line| line.starts_with(prefix)))
    };

    let missing_keys: Vec<_> =
        list_used_message_keys().into_iter().filter(|key| !is_translated(key)).collect();

    assert_eq!(missing_keys, Vec::<String>::new());
}
