use rand::seq::IndexedRandom;
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use utoipa::ToSchema;

/// Omits 0, 1, I and O, which are easy to confuse. Each character holds 5 bits.
const ALPHABET: &[u8; 32] = b"23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const GROUP_LENGTH: usize = 4;

/// A random code that a person can type. Case, spaces and hyphens are ignored.
// It does not implement `Debug`, so that it cannot be logged.
#[derive(Deserialize, Serialize, ToSchema)]
pub struct OneTimeCode(String);

impl OneTimeCode {
    /// Returns `group_count` groups of four characters, as in `7KQ2-M9XD`.
    pub fn generate(group_count: usize) -> Self {
        let generate_group = |_| -> String {
            let mut generator = rand::rng();
            let characters = (0..GROUP_LENGTH).filter_map(|_| ALPHABET.choose(&mut generator));
            characters.copied().map(char::from).collect()
        };
        Self((0..group_count).map(generate_group).collect::<Vec<_>>().join("-"))
    }

    pub fn hash(&self) -> Vec<u8> {
        let characters: String = self.0.chars().filter(char::is_ascii_alphanumeric).collect();
        Sha256::digest(characters.to_ascii_uppercase()).to_vec()
    }

    pub fn expose(&self) -> &str {
        &self.0
    }
}
