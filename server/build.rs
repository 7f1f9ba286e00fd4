fn main() {
    // Macros embed these directories, and cargo does not track the files that a macro reads.
    println!("cargo:rerun-if-changed=migrations");
    println!("cargo:rerun-if-changed=locales");
}
