//! Chooses the units that meet a demand by model.

use std::cmp::Reverse;
use std::collections::{BTreeMap, HashMap, HashSet};

use uuid::Uuid;

/// The number of units still needed, by model id.
pub type Demand = BTreeMap<Uuid, i32>;

pub struct Candidate {
    pub id: Uuid,
    pub model_id: Uuid,
    pub parent_case_id: Option<Uuid>,
    pub is_case: bool,
    pub is_free: bool,
}

/// Returns the ids of the chosen `candidates`, which are in order of preference, and lowers
/// `demand` by them. Whole cases come first, the fullest one first; single units meet the rest.
pub fn select_assets(candidates: &[Candidate], demand: &mut Demand) -> Vec<Uuid> {
    let mut contents_by_case: HashMap<Uuid, Vec<&Candidate>> = HashMap::new();
    for candidate in candidates {
        if let Some(case_id) = candidate.parent_case_id {
            contents_by_case.entry(case_id).or_default().push(candidate);
        }
    }
    let mut cases: Vec<_> = candidates
        .iter()
        .filter(|candidate| candidate.is_case)
        .map(|case| list_with_contents(case, &contents_by_case))
        .collect();
    cases.sort_by_key(|members| Reverse(members.len()));

    let mut selection = Selection { ids: HashSet::new(), demand };
    for members in &cases {
        if selection.accepts_whole_case(members) {
            selection.add(members);
        }
    }
    // A case can itself be the unit in demand, such as an amplifier rack. It brings its contents,
    // and those count towards their own models, so such cases precede the single units.
    for members in &cases {
        if selection.needs(members[0]) {
            selection.add(members);
        }
    }
    for candidate in candidates {
        if selection.needs(candidate) {
            selection.add(&[candidate]);
        }
    }
    selection.ids.into_iter().collect()
}

/// Returns `case` followed by its contents at every depth.
fn list_with_contents<'a>(
    case: &'a Candidate,
    contents_by_case: &HashMap<Uuid, Vec<&'a Candidate>>,
) -> Vec<&'a Candidate> {
    let mut members = vec![case];
    for content in contents_by_case.get(&case.id).into_iter().flatten() {
        members.extend(list_with_contents(content, contents_by_case));
    }
    members
}

struct Selection<'a> {
    ids: HashSet<Uuid>,
    demand: &'a mut Demand,
}

impl Selection<'_> {
    fn get_remaining_count(&self, model_id: Uuid) -> i32 {
        self.demand.get(&model_id).copied().unwrap_or_default()
    }

    fn is_available(&self, candidate: &Candidate) -> bool {
        candidate.is_free && !self.ids.contains(&candidate.id)
    }

    fn needs(&self, candidate: &Candidate) -> bool {
        self.is_available(candidate) && self.get_remaining_count(candidate.model_id) > 0
    }

    /// Whether all `members` are available and the case holds units, none beyond the demand.
    fn accepts_whole_case(&self, members: &[&Candidate]) -> bool {
        let mut unit_counts = Demand::new();
        for unit in members.iter().filter(|member| !member.is_case) {
            *unit_counts.entry(unit.model_id).or_default() += 1;
        }
        !unit_counts.is_empty()
            && members.iter().all(|member| self.is_available(member))
            && unit_counts.iter().all(|(&model, &count)| count <= self.get_remaining_count(model))
    }

    fn add(&mut self, members: &[&Candidate]) {
        for member in members {
            if self.is_available(member) {
                self.ids.insert(member.id);
                self.demand.entry(member.model_id).and_modify(|count| *count -= 1);
            }
        }
    }
}
