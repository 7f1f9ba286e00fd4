//! Delivers changes to this instance's sockets, and to other instances through `NOTIFY`.

use std::collections::HashMap;
use std::sync::{Arc, Mutex};
use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use sqlx::postgres::PgListener;
use tokio::sync::{broadcast, mpsc};
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::Change;

const NOTIFY_CHANNEL: &str = "gearcall_changes";
const COMPANY_BUFFER_SIZE: usize = 128;
const OUTGOING_BUFFER_SIZE: usize = 1024;
const MIN_NOTIFY_INTERVAL: Duration = Duration::from_millis(20);

#[derive(Deserialize, Serialize)]
struct Notification {
    instance_id: Uuid,
    company_id: Uuid,
    change: Change,
}

/// Delivery is best effort: the next heartbeat tells a device that it missed a change.
pub struct Hub {
    instance_id: Uuid,
    senders: Mutex<HashMap<Uuid, broadcast::Sender<Change>>>,
    outgoing: mpsc::Sender<Notification>,
}

impl Hub {
    pub async fn start(pool: &PgPool, shutdown: &CancellationToken) -> sqlx::Result<Arc<Self>> {
        let mut listener = PgListener::connect_with(pool).await?;
        listener.listen(NOTIFY_CHANNEL).await?;
        let (outgoing, outgoing_receiver) = mpsc::channel(OUTGOING_BUFFER_SIZE);
        let hub =
            Arc::new(Self { instance_id: Uuid::now_v7(), senders: Mutex::default(), outgoing });

        let receiving = Arc::clone(&hub).receive_notifications(listener);
        let sending = send_notifications(pool.clone(), outgoing_receiver);
        tokio::spawn(shutdown.clone().run_until_cancelled_owned(receiving));
        tokio::spawn(shutdown.clone().run_until_cancelled_owned(sending));
        Ok(hub)
    }

    pub fn subscribe(&self, company_id: Uuid) -> broadcast::Receiver<Change> {
        let mut senders = self.senders.lock().expect("the sender map is not poisoned");
        senders.retain(|_, sender| sender.receiver_count() > 0);
        let sender = senders
            .entry(company_id)
            .or_insert_with(|| broadcast::Sender::new(COMPANY_BUFFER_SIZE));
        sender.subscribe()
    }

    pub fn publish(&self, company_id: Uuid, change: Change) {
        self.deliver_locally(company_id, change.clone());
        let notification = Notification { instance_id: self.instance_id, company_id, change };
        if let Err(error) = self.outgoing.try_send(notification) {
            tracing::warn!(%error, "dropped a notification for other instances");
        }
    }

    fn deliver_locally(&self, company_id: Uuid, change: Change) {
        let senders = self.senders.lock().expect("the sender map is not poisoned");
        if let Some(sender) = senders.get(&company_id) {
            // Sending fails only when the company has no open socket.
            sender.send(change).ok();
        }
    }

    async fn receive_notifications(self: Arc<Self>, mut listener: PgListener) {
        loop {
            match listener.recv().await {
                Ok(received) => match serde_json::from_str::<Notification>(received.payload()) {
                    Ok(notification) if notification.instance_id == self.instance_id => {}
                    Ok(notification) => {
                        self.deliver_locally(notification.company_id, notification.change)
                    }
                    Err(error) => tracing::warn!(%error, "ignored an unreadable notification"),
                },
                Err(sqlx::Error::PoolClosed) => return,
                Err(error) => {
                    tracing::warn!(%error, "cannot receive notifications; retrying in 1 s");
                    tokio::time::sleep(Duration::from_secs(1)).await;
                }
            }
        }
    }
}

/// Transactions that notify commit one at a time across the cluster, so this runs after the write
/// and sends everything that is waiting in one statement.
async fn send_notifications(pool: PgPool, mut receiver: mpsc::Receiver<Notification>) {
    let mut batch = Vec::new();
    while receiver.recv_many(&mut batch, OUTGOING_BUFFER_SIZE).await > 0 {
        let result = sqlx::query!(
            "SELECT FROM jsonb_array_elements_text($2) payload, pg_notify($1, payload)",
            NOTIFY_CHANNEL,
            sqlx::types::Json(&batch) as _,
        )
        .execute(&pool)
        .await;
        if let Err(error) = result {
            tracing::warn!(%error, "cannot notify other instances");
        }
        batch.clear();
        tokio::time::sleep(MIN_NOTIFY_INTERVAL).await;
    }
}
