use std::ops::RangeInclusive;
use std::sync::Arc;

use anyhow::Context;
use argon2::password_hash::phc::{Output, Salt};
use argon2::{Algorithm, Argon2, Block, Params, PasswordHash, Version};
use serde::Deserialize;
use tokio::sync::Semaphore;
use utoipa::openapi::{ObjectBuilder, RefOr, Schema, Type};

use crate::translate;

const PASSWORD_LENGTH: RangeInclusive<usize> = 8..=128;
const MAX_CONCURRENT_HASHES: usize = 2;
/// glibc returns a freed allocation above 32 MiB to the system, but would keep one of the 19 MiB that
/// a hash uses in every thread's arena. Capacity that is not written takes no memory.
const BUFFER_CAPACITY_BYTES: usize = 33 * 1024 * 1024;

/// A password that a user is choosing. Unlike other text, it is not trimmed.
#[derive(Deserialize)]
#[serde(try_from = "String")]
pub struct NewPassword(String);

impl TryFrom<String> for NewPassword {
    type Error = String;

    fn try_from(password: String) -> Result<Self, String> {
        if PASSWORD_LENGTH.contains(&password.chars().count()) {
            return Ok(Self(password));
        }
        Err(translate!(
            "invalid_password_length",
            min = PASSWORD_LENGTH.start(),
            max = PASSWORD_LENGTH.end()
        ))
    }
}

impl utoipa::PartialSchema for NewPassword {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(Type::String)
            .min_length(Some(*PASSWORD_LENGTH.start()))
            .max_length(Some(*PASSWORD_LENGTH.end()))
            .into()
    }
}

impl utoipa::ToSchema for NewPassword {}

/// Runs Argon2id on blocking threads, a few hashes at a time.
pub struct PasswordHasher {
    permits: Arc<Semaphore>,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        Self { permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)) }
    }
}

impl PasswordHasher {
    /// Returns the hash in PHC string format.
    pub async fn hash_password(&self, password: NewPassword) -> anyhow::Result<String> {
        let salt = Salt::new(&rand::random::<[u8; 16]>())?;
        let hash = PasswordHash {
            algorithm: argon2::ARGON2ID_IDENT,
            version: Some(Version::V0x13.into()),
            params: Params::DEFAULT.try_into()?,
            salt: Some(salt),
            hash: Some(self.compute_output(password.0, salt, Params::DEFAULT).await?),
        };
        Ok(hash.to_string())
    }

    /// Takes as long without a `stored_hash`, so that timing does not reveal an unknown address.
    pub async fn verify_password(
        &self,
        password: String,
        stored_hash: Option<&str>,
    ) -> anyhow::Result<bool> {
        let Some(stored_hash) = stored_hash else {
            self.hash_password(NewPassword(password)).await?;
            return Ok(false);
        };
        let stored = PasswordHash::new(stored_hash)?;
        let salt = stored.salt.context("the stored password hash has no salt")?;
        let output = self.compute_output(password, salt, Params::try_from(&stored)?).await?;
        // `Output` compares in constant time.
        Ok(stored.hash == Some(output))
    }

    async fn compute_output(
        &self,
        password: String,
        salt: Salt,
        params: Params,
    ) -> anyhow::Result<Output> {
        let permit = Arc::clone(&self.permits).acquire_owned().await?;
        tokio::task::spawn_blocking(move || {
            let _permit = permit;
            let mut buffer = Vec::with_capacity(BUFFER_CAPACITY_BYTES / Block::SIZE);
            buffer.resize(params.block_count(), Block::default());
            let mut output = [0; Params::DEFAULT_OUTPUT_LEN];
            Argon2::new(Algorithm::Argon2id, Version::V0x13, params)
                .hash_password_into_with_memory(
                    password.as_bytes(),
                    salt.as_ref(),
                    &mut output,
                    &mut buffer,
                )?;
            Ok(Output::new(&output)?)
        })
        .await?
    }
}

#[cfg(test)]
mod tests {
    use argon2::PasswordVerifier;

    use super::*;

    #[tokio::test]
    async fn hash_password_writes_a_standard_argon2id_hash() {
        let password = NewPassword("correct horse".into());
        let hash = PasswordHasher::default().hash_password(password).await.unwrap();

        let parsed = PasswordHash::new(&hash).unwrap();
        assert!(Argon2::default().verify_password(b"correct horse", &parsed).is_ok());
    }
}
