//! The folders that a file names, as paths such as `Lighting / Moving heads`.

use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::access::WriteTransaction;
use crate::error::ApiResult;
use crate::folders::MAX_FOLDER_DEPTH;
use crate::imports::ImportTotals;
use crate::imports::fields::fold_text;
use crate::live::Topic;
use crate::translate;
use crate::values::Name;

const PATH_SEPARATOR: &str = " / ";
const MAX_FOLDERS: usize = 5_000;

/// Appends the folder `name` to `parent_path`. Doubling its slashes keeps it one segment.
pub fn format_folder_segment(parent_path: Option<&str>, name: &str) -> String {
    let segment = name.replace('/', "//");
    parent_path.map(|path| format!("{path}{PATH_SEPARATOR}{segment}")).unwrap_or(segment)
}

struct FolderRecord {
    id: Uuid,
    is_existing: bool,
    name: Name,
    parent_index: Option<usize>,
}

/// A parent comes before its subfolders.
#[derive(Default)]
pub struct FolderTree {
    folders: Vec<FolderRecord>,
    indexes_by_parent_and_name: HashMap<(Option<usize>, String), usize>,
}

impl FolderTree {
    /// Returns the index of the last folder of `path`.
    pub fn add_path(&mut self, path: &str) -> Result<Option<usize>, String> {
        if path.split(PATH_SEPARATOR).count() > MAX_FOLDER_DEPTH as usize {
            return Err(translate!("folder_too_deep", limit = MAX_FOLDER_DEPTH));
        }
        let mut parent_index = None;
        for segment in path.split(PATH_SEPARATOR) {
            let name = Name::try_from(segment.replace("//", "/"))?;
            let key = (parent_index, fold_text(&name));
            let index = *self.indexes_by_parent_and_name.get(&key).unwrap_or(&self.folders.len());
            if index == MAX_FOLDERS {
                return Err(translate!("import_too_many_folders", limit = MAX_FOLDERS));
            }
            if index == self.folders.len() {
                let id = Uuid::now_v7();
                self.folders.push(FolderRecord { id, is_existing: false, name, parent_index });
                self.indexes_by_parent_and_name.insert(key, index);
            }
            parent_index = Some(index);
        }
        Ok(parent_index)
    }

    pub fn get_id(&self, index: Option<usize>) -> Option<Uuid> {
        index.map(|index| self.folders[index].id)
    }

    pub fn list_path(&self, index: Option<usize>) -> Vec<String> {
        let indexes = std::iter::successors(index, |index| self.folders[*index].parent_index);
        let mut names: Vec<_> = indexes.map(|index| self.folders[index].name.to_string()).collect();
        names.reverse();
        names
    }

    pub(super) async fn match_existing(
        &mut self,
        connection: &mut PgConnection,
        totals: &mut ImportTotals,
    ) -> ApiResult<()> {
        let stored_ids: HashMap<_, _> = sqlx::query!("SELECT id, parent_id, name FROM folders")
            .fetch_all(connection)
            .await?
            .into_iter()
            .map(|folder| ((folder.parent_id, fold_text(&folder.name)), folder.id))
            .collect();
        for index in 0..self.folders.len() {
            let parent_id = self.get_id(self.folders[index].parent_index);
            let folder = &mut self.folders[index];
            match stored_ids.get(&(parent_id, fold_text(&folder.name))) {
                Some(id) => (folder.id, folder.is_existing) = (*id, true),
                None => totals.new_folder_count += 1,
            }
        }
        Ok(())
    }

    pub async fn save(&self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        let new_folders = self.folders.iter().filter(|folder| !folder.is_existing);
        let (ids, parent_ids, names): (Vec<_>, Vec<_>, Vec<_>) = new_folders
            .map(|folder| (folder.id, self.get_id(folder.parent_index), &*folder.name))
            .collect();
        if ids.is_empty() {
            return Ok(());
        }
        sqlx::query!(
            "INSERT INTO folders (id, parent_id, name)
             SELECT * FROM unnest($1::uuid[], $2::uuid[], $3::text[])",
            &ids,
            &parent_ids as _,
            &names as _,
        )
        .execute(&mut **transaction)
        .await?;
        transaction.publish(Topic::FolderUpdated, &ids);
        Ok(())
    }
}
