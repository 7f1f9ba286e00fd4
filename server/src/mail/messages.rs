//! The text of each mail, in the language of the request that queues it.

use crate::access::OneTimeCode;
use crate::config::Config;
use crate::language::Language;
use crate::translate;

/// A mail that holds a code and links to the screen that takes it. The link omits the code, so
/// that it reaches no access log and no browser history.
pub struct Mail<'a> {
    pub(super) recipient: &'a str,
    pub(super) code: &'a OneTimeCode,
    pub(super) subject: String,
    introduction: String,
    link_label: String,
    link: String,
    footer: String,
}

impl<'a> Mail<'a> {
    pub fn build_invite(
        config: &Config,
        recipient: &'a str,
        code: &'a OneTimeCode,
        inviter_name: &str,
        company_name: &str,
        lifetime_days: i32,
    ) -> Self {
        Self {
            recipient,
            code,
            subject: translate!("invite_mail_subject", company = company_name),
            introduction: translate!(
                "invite_mail_introduction",
                inviter = inviter_name,
                company = company_name
            ),
            link_label: translate!("invite_mail_link"),
            link: format!("{}/app/invite", config.public_origin()),
            footer: translate!("invite_mail_footer", days = lifetime_days),
        }
    }

    pub fn build_password_reset(
        config: &Config,
        recipient: &'a str,
        code: &'a OneTimeCode,
        lifetime_minutes: i32,
    ) -> Self {
        let query = form_urlencoded::Serializer::new(String::new())
            .append_pair("email", recipient)
            .finish();
        Self {
            recipient,
            code,
            subject: translate!("reset_mail_subject"),
            introduction: translate!("reset_mail_introduction"),
            link_label: translate!("reset_mail_link"),
            link: format!("{}/app/reset-password?{query}", config.public_origin()),
            footer: translate!("reset_mail_footer", minutes = lifetime_minutes),
        }
    }

    pub(super) fn render_text(&self) -> String {
        let Self { introduction, link_label, link, footer, .. } = self;
        format!("{introduction}\n\n{}\n\n{link_label}: {link}\n\n{footer}\n", self.code.expose())
    }

    pub(super) fn render_html(&self) -> String {
        format!(
            include_str!("layout.html"),
            language = Language::current().tag(),
            subject = escape_html(&self.subject),
            introduction = escape_html(&self.introduction),
            code = self.code.expose(),
            link = escape_html(&self.link),
            link_label = escape_html(&self.link_label),
            footer = escape_html(&self.footer),
        )
    }
}

fn escape_html(text: &str) -> String {
    text.replace('&', "&amp;").replace('<', "&lt;").replace('>', "&gt;").replace('"', "&quot;")
}
