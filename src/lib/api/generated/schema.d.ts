// Generated from server/openapi.json by `npm run generate`.

export interface paths {
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_account"];
        put: operations["update_account"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Deletes the caller's account, logins and memberships. History keeps their entries, unnamed. */
        post: operations["delete_account"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sets the password and ends the caller's other logins. */
        post: operations["change_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["list_assets"];
        put?: never;
        /** A 409 `code_in_use` or `tag_in_use` names the holder in `details`. */
        post: operations["create_asset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_asset"];
        /** Replaces the asset's fields, tags included. The status changes through `POST /assets/moves`. */
        put: operations["update_asset"];
        post?: never;
        /** Hides the asset and frees its code and tags. It leaves its pick lists, and a case is unpacked. */
        delete: operations["delete_asset"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/{id}/contents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the contents of a case at every depth, by code. `parent_case_id` gives the nesting. */
        get: operations["list_case_contents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/{id}/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the history of an asset, newest first. A deleted asset keeps its history. */
        get: operations["list_asset_history"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/{id}/nfc-tag": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Sets, replaces or removes the NFC tag. A 409 `tag_in_use` names the holder in `details`. */
        put: operations["set_asset_nfc_tag"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/{id}/pack": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Packs assets into a case, taking each out of the case that holds it. It packs all or none. */
        post: operations["pack_assets"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/{id}/rfid-tag": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Sets, replaces or removes the RFID tag. A 409 `tag_in_use` names the holder in `details`. */
        put: operations["set_asset_rfid_tag"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/{id}/unpack": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Takes assets out of a case, from any depth. An asset that is not inside is left alone. */
        post: operations["unpack_assets"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/batch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Saves every asset or none. A 409 `duplicate_codes` lists the holders in `details.duplicates`. */
        post: operations["create_asset_batch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/batch/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Returns the codes and DMX addresses that a batch would get, and saves nothing. */
        post: operations["preview_asset_batch"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the assets that changed, deleted ones included, by revision and id. */
        get: operations["list_asset_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["count_assets"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/folder-moves": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Puts up to 5,000 assets in one folder. An unknown asset answers 404 and moves none. */
        post: operations["move_assets_to_folder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the asset that a scanned value identifies, or 404. */
        get: operations["look_up_asset"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/moves": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Changes statuses in order. A case takes its contents, except those in maintenance, lost or at
         *     another event.
         * @description An outcome is `applied`, `superseded`, `asset_not_found`, `event_not_found`, `event_closed`,
         *     `invalid`, or `forbidden` for `lost` without the permission `manage_assets`.
         */
        post: operations["move_assets"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/forgot-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mails a reset code. The answer is the same for an address that has no account. */
        post: operations["request_password_reset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a login that lasts until sign-out. */
        post: operations["sign_in"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends the login and its access tokens. */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issues a new access token. The refresh token stays valid. */
        post: operations["refresh_access_token"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sets the password, ends every login and starts a new one. */
        post: operations["reset_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Creates a user, who belongs to no company yet, and signs them in. */
        post: operations["sign_up"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/availability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists every model with the quantity that is free from `start_at` until just before `end_at`. */
        get: operations["list_availability"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/availability/dates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Like `GET /availability`, for whole days in the company's time zone. Both dates are included. */
        get: operations["list_availability_by_dates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists checks, by default the latest first. */
        get: operations["list_checks"];
        put?: never;
        /** Starts a check, or joins the open one of the same kind and event or folder. */
        post: operations["start_check"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_check"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}/bulk-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Adds to the counts of bulk models.
         * @description An outcome is `applied`, `late`, `not_on_list`, `check_cancelled`, `event_closed` or `invalid`.
         */
        post: operations["add_check_bulk_counts"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends an open check without moving anything. Cancelling again changes nothing. */
        post: operations["cancel_check"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Lists what changed in a check after a revision. Changes to assets, pick lists and events also
         *     change a check, so call it whenever the company's revision advances.
         */
        get: operations["list_check_changes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}/damage-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sends assets to maintenance at once. A return or inventory also counts them.
         * @description An outcome is `applied`, `superseded`, `asset_not_found`, `check_cancelled`, `event_closed` or
         *     `invalid`.
         */
        post: operations["add_check_damage_reports"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}/finish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Freezes the expected set and moves the counted assets. Finishing again changes nothing. */
        post: operations["finish_check"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}/losses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Marks missing items of a finished return or inventory as lost, except those seen since. */
        post: operations["mark_missing_as_lost"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}/presence": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reports that a device is in the check, and lists the participants. Send it every 10 seconds. */
        post: operations["report_check_presence"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_check_report"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}/report/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the rows of the report by section, model and code. */
        get: operations["list_check_report_items"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}/resolutions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists up to 2,000 uncounted scans, each with the resolutions that the caller may apply. */
        get: operations["list_uncounted_scans"];
        put?: never;
        /** Applies resolutions. It answers 409 `resolution_outdated` when none of them fits any more. */
        post: operations["resolve_scans"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}/scans": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Records scans in order. An outcome is `counted`, `late` or the reason for not counting. */
        post: operations["add_check_scans"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checks/{id}/undos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Undoes scans, counted or not, while the check is open.
         * @description An outcome is `applied`, `superseded` when the asset was read again after `at`,
         *     `check_finished`, `check_cancelled`, `event_closed` or `invalid`.
         */
        post: operations["undo_check_scans"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists clients, by default by name. */
        get: operations["list_clients"];
        put?: never;
        post: operations["create_client"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_client"];
        /** Replaces the client's fields. */
        put: operations["update_client"];
        post?: never;
        /** Deletes a client that has no quote and no event. */
        delete: operations["delete_client"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/clients/cities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the values for the `city` filter. */
        get: operations["list_client_cities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["list_companies"];
        put?: never;
        /** Creates a company with the caller as its admin. */
        post: operations["create_company"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the invites that have not been accepted, by address. */
        get: operations["list_invites"];
        put?: never;
        /** Invites an address by mail. It replaces an earlier invite to the same address. */
        post: operations["create_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/invites/{invite_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["revoke_invite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/invites/{invite_id}/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mails a new code. The previous code stops working. */
        post: operations["resend_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/company/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_company_settings"];
        /** Replaces the settings. */
        put: operations["update_company_settings"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists events, by default the earliest start first. */
        get: operations["list_events"];
        put?: never;
        post: operations["create_event"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_event"];
        /**
         * Replaces the event's fields.
         * @description New dates that overlap another event of a picked asset answer 409 `pick_list_clash`, whose
         *     `details` are a `PickListClashDetails`.
         */
        put: operations["update_event"];
        post?: never;
        /**
         * Deletes an event that has nothing out, no finished check and no finance entry.
         * @description Its quote returns to `sent`.
         */
        delete: operations["delete_event"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancels an event that has nothing out, which frees its stock. */
        post: operations["cancel_event"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Closes an event that has nothing out. Items that never left become free. */
        post: operations["close_event"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/crew": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_event_crew"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/pick-items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the tagged assets of the pick list by code. */
        get: operations["list_pick_items"];
        put?: never;
        /** Adds assets to the pick list. A case brings its contents at every depth. */
        post: operations["add_pick_items"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/pick-items/remove": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Removes assets from the pick list, each case with its contents. What has left stays listed. */
        post: operations["remove_pick_items"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/pick-list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the pick list by model, beside the demand of the event's quote. */
        get: operations["get_pick_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/pick-models": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Adds free units of tagged models, whole cases first, and sets the quantity of bulk models.
         * @description A bulk quantity never falls below what has already left.
         */
        post: operations["add_pick_items_by_model"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/staff/{staff_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["assign_staff_member"];
        post?: never;
        delete: operations["unassign_staff_member"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/vehicles/{vehicle_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["assign_vehicle"];
        post?: never;
        delete: operations["unassign_vehicle"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/{dataset}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Returns a dataset as a file. `finance` needs the permission `read_finance`, and the others
         *     `administer`.
         */
        get: operations["export_dataset"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/finance/entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists entries, by default the earliest due date first. */
        get: operations["list_finance_entries"];
        put?: never;
        post: operations["create_finance_entry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/finance/entries/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_finance_entry"];
        /** Replaces the entry's fields. */
        put: operations["update_finance_entry"];
        post?: never;
        delete: operations["delete_finance_entry"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/finance/entries/{id}/payment": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Marks the entry as paid today, or as unpaid. An entry that is already paid keeps its date. */
        post: operations["set_finance_entry_payment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/finance/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Sums the entries of one event, or of the company. */
        get: operations["get_finance_summary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/folders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists every folder by name. `parent_id` gives the tree. */
        get: operations["list_folders"];
        put?: never;
        post: operations["create_folder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/folders/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Renames the folder, or moves it with everything in it. */
        put: operations["update_folder"];
        post?: never;
        /** Deletes a folder that has no asset and no subfolder. */
        delete: operations["delete_folder"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answers 200 when the database answers. */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Returns how far the import with this `import_id` is, or 404 before it has saved any record.
         *     Only the import's own response shows that it was committed.
         */
        get: operations["get_import_progress"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/assets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Adds the assets, models and folders of the file in the body. A file with errors answers 422
         *     `import_has_errors`, with `details.errors` as in the preview.
         */
        post: operations["import_assets"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/assets/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reads the file in the body as assets, and saves nothing. */
        post: operations["preview_asset_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/clients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Adds the clients of the file in the body. Errors answer as for assets. */
        post: operations["import_clients"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/clients/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reads the file in the body as clients, and saves nothing. */
        post: operations["preview_client_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Makes the caller a member. The caller's address must be the invited one. */
        post: operations["accept_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Describes the invite that a code belongs to, without using the code. */
        post: operations["preview_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores a photo upright, without its metadata, and with a thumbnail. */
        post: operations["upload_photo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a photo as a JPEG image. */
        get: operations["get_photo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the members by name, deactivated ones last. */
        get: operations["list_members"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Changes a member's role, or deactivates or reactivates them. */
        put: operations["update_member"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/models": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists models, by default by name. */
        get: operations["list_models"];
        put?: never;
        post: operations["create_model"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/models/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_model"];
        /**
         * Replaces the model's fields. A changed `day_rate` needs `edit_sales`, and any other change needs
         *     `manage_assets`.
         */
        put: operations["update_model"];
        post?: never;
        /** Deletes a model that no asset, quote or pick list has ever used. */
        delete: operations["delete_model"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/models/{id}/availability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the quantity of one model that is free on each day, in the company's time zone. */
        get: operations["get_daily_availability"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/portal-reads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Takes the tag events of an Impinj R700 webhook or of the Zebra IoT Connector. They count in the
         *     attached check, and are discarded while the portal is detached. Repeating a post is harmless.
         */
        post: operations["add_portal_reads"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/portals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists portals by name. */
        get: operations["list_portals"];
        put?: never;
        post: operations["create_portal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/portals/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_portal"];
        /** Renames the portal. */
        put: operations["update_portal"];
        post?: never;
        delete: operations["delete_portal"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/portals/{id}/attach": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Makes the portal's reads from now on count in an open check, as the caller's. */
        post: operations["attach_portal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/portals/{id}/credential": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issues a new password. The previous one stops working. */
        post: operations["replace_portal_credential"];
        /** Revokes the password and detaches the portal. */
        delete: operations["revoke_portal_credential"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/portals/{id}/detach": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Needs the permission to run the check to which the portal is attached. */
        post: operations["detach_portal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quotes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists quotes, by default the newest first. */
        get: operations["list_quotes"];
        put?: never;
        /** Creates a draft with the company's next number. */
        post: operations["create_quote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quotes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_quote"];
        /**
         * Replaces the quote's fields and lines.
         * @description The event of an approved quote follows its demand, and also its client, name, venue and dates
         *     unless they were edited on the event. New dates can answer 409 `pick_list_clash`.
         */
        put: operations["update_quote"];
        post?: never;
        /** Deletes a quote that has no event. Its number is not used again. */
        delete: operations["delete_quote"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quotes/{id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Creates the quote's event and fills its pick list with free units. A shortage does not block.
         *     Approving again returns the same event.
         */
        post: operations["approve_quote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quotes/{id}/duplicate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Copies the quote, with its prices, to a draft with the next number. */
        post: operations["duplicate_quote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quotes/{id}/receivable": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Creates a receivable for the quote's total, less the receivables that its event already has.
         *     It is due on the quote's end date, or today if that has passed. When nothing is left to bill,
         *     it answers 409 `quote_already_billed`.
         */
        post: operations["create_quote_receivable"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quotes/{id}/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Marks the quote as a draft, sent or lost. An approved quote's event must be cancelled first. */
        post: operations["set_quote_status"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/losses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Covers the events that start in the period. */
        get: operations["get_loss_report"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/revenue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * An entry of an event counts on the day that the event starts, so that a job's revenue and cost
         *     fall in one month. Any other entry counts on its due date.
         */
        get: operations["get_revenue_report"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/utilisation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A unit is booked from its event's start until the event's end, or its return if that is earlier. */
        get: operations["get_utilisation_report"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns up to 8 results of each kind. */
        get: operations["search_records"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists staff, by default by name. */
        get: operations["list_staff"];
        put?: never;
        post: operations["create_staff_member"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_staff_member"];
        /** Replaces the staff member's fields. */
        put: operations["update_staff_member"];
        post?: never;
        /** Deletes a staff member who is assigned to no event. */
        delete: operations["delete_staff_member"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/pick-lists/{event_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the part of an event's pick list that the asset index does not have. */
        get: operations["get_sync_pick_list"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/state": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the server's time, the folders, the current events and the open checks. */
        get: operations["get_sync_state"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists vehicles, by default by plate. */
        get: operations["list_vehicles"];
        put?: never;
        post: operations["create_vehicle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["get_vehicle"];
        /** Replaces the vehicle's fields. */
        put: operations["update_vehicle"];
        post?: never;
        /** Deletes a vehicle that is assigned to no event. */
        delete: operations["delete_vehicle"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        AccessToken: {
            access_token: components["schemas"]["Secret"];
            /**
             * Format: uuid
             * @description A browser's cookie can belong to another user than the window that sends it expects.
             */
            user_id: string;
        };
        AccountInput: {
            name: components["schemas"]["Name"];
        };
        Asset: {
            code: string;
            /** Format: uuid */
            current_event_id: string | null;
            current_event_name: string | null;
            /** Format: int32 */
            dmx_address: number | null;
            /** Format: int32 */
            dmx_footprint: number | null;
            /** Format: int32 */
            dmx_universe: number | null;
            /** Format: uuid */
            folder_id: string | null;
            folder_name: string | null;
            /** Format: uuid */
            id: string;
            is_case: boolean;
            model: string;
            /** Format: uuid */
            model_id: string;
            name: string;
            nfc_uid: string | null;
            own_photo_url: components["schemas"]["PhotoUrl"] | null;
            parent_case_code: string | null;
            /** Format: uuid */
            parent_case_id: string | null;
            parent_case_name: string | null;
            photo_url: components["schemas"]["PhotoUrl"] | null;
            /** Format: int64 */
            revision: number;
            rfid_epc: string | null;
            rfid_tid: string | null;
            serial: string | null;
            shelf_location: string;
            status: components["schemas"]["AssetStatus"];
            status_note: string | null;
            /** Format: date-time */
            status_observed_at: string | null;
            /** Format: date-time */
            updated_at: string;
        };
        AssetBatch: {
            items: components["schemas"]["Asset"][];
            /** Format: int64 */
            revision: number;
        };
        AssetBatchInput: {
            code_prefix: components["schemas"]["CodePrefix"];
            dmx?: components["schemas"]["DmxPatch"] | null;
            /** Format: uuid */
            folder_id?: string | null;
            is_case?: boolean;
            /** @description A new name creates the model. */
            model: components["schemas"]["Name"];
            name?: components["schemas"]["Name"] | null;
            quantity: components["schemas"]["BatchQuantity"];
            shelf_location?: components["schemas"]["ShortText"];
            start_number?: components["schemas"]["CodeNumber"] | null;
        };
        AssetBatchPreview: {
            /** @description The existing assets that hold one of the codes. Any of them blocks saving. */
            duplicates: components["schemas"]["DuplicateCode"][];
            items: components["schemas"]["AssetBatchPreviewItem"][];
            /** Format: int64 */
            start_number: number;
        };
        AssetBatchPreviewItem: {
            code: string;
            dmx: components["schemas"]["DmxPatch"] | null;
        };
        /** @description The fields of `AssetBatchInput` that decide codes and addresses. */
        AssetBatchSequence: {
            code_prefix: components["schemas"]["CodePrefix"];
            dmx?: components["schemas"]["DmxPatch"] | null;
            quantity: components["schemas"]["BatchQuantity"];
            start_number?: components["schemas"]["CodeNumber"] | null;
        };
        /** @description The current state of one asset. A field without a value is omitted. */
        AssetChange: {
            code: string;
            /** Format: uuid */
            current_event_id?: string | null;
            /** Format: int32 */
            dmx_address?: number | null;
            /** Format: int32 */
            dmx_footprint?: number | null;
            /** Format: int32 */
            dmx_universe?: number | null;
            /** Format: uuid */
            folder_id?: string | null;
            /** Format: uuid */
            id: string;
            is_case: boolean;
            is_deleted: boolean;
            model: string;
            /** Format: uuid */
            model_id: string;
            name: string;
            nfc_uid?: string | null;
            /** Format: uuid */
            parent_case_id?: string | null;
            photo_url?: components["schemas"]["PhotoUrl"] | null;
            /** Format: int64 */
            revision: number;
            rfid_epc?: string | null;
            rfid_tid?: string | null;
            serial?: string | null;
            shelf_location?: string | null;
            status: components["schemas"]["AssetStatus"];
            status_note?: string | null;
            /** Format: date-time */
            status_observed_at?: string | null;
        };
        AssetChangePage: {
            items: components["schemas"]["AssetChange"][];
            next_cursor: components["schemas"]["Cursor"] | null;
            /**
             * Format: int64
             * @description The company's revision in the snapshot that this page was read from.
             */
            revision: number;
            /**
             * Format: uuid
             * @description A device discards its index when this differs from the value that it stored.
             */
            sync_epoch: string;
        };
        AssetCode: string;
        /** @description The number of assets in each status. */
        AssetCounts: {
            /** Format: int64 */
            event: number;
            /** Format: int64 */
            lost: number;
            /** Format: int64 */
            maintenance: number;
            /** Format: int64 */
            total: number;
            /** Format: int64 */
            warehouse: number;
        };
        AssetFieldChange: {
            field: string;
            new_value: string | null;
            old_value: string | null;
        };
        AssetHistoryEntry: {
            /** Format: uuid */
            asset_id: string;
            /** Format: date-time */
            at: string;
            /** Format: uuid */
            case_id: string | null;
            case_name: string | null;
            changes: components["schemas"]["AssetFieldChange"][];
            /** Format: uuid */
            check_id: string | null;
            /** Format: uuid */
            event_id: string | null;
            event_name: string | null;
            /** Format: int64 */
            id: number;
            /** @description The change arrived after a newer one and did not take effect. */
            is_superseded: boolean;
            note: string | null;
            photo_url: components["schemas"]["PhotoUrl"] | null;
            source: components["schemas"]["ScanSource"] | null;
            type: components["schemas"]["AssetHistoryType"];
            /** Format: uuid */
            user_id: string;
            /** @description `null` once the user has deleted their account. */
            user_name: string | null;
        };
        /** @enum {string} */
        AssetHistoryType: "created" | "moved" | "dispatched" | "returned" | "maintenance_in" | "maintenance_out" | "tag_written" | "lost" | "found" | "packed" | "unpacked" | "edited" | "deleted";
        AssetInput: {
            code: components["schemas"]["AssetCode"];
            dmx?: components["schemas"]["DmxPatch"] | null;
            /** Format: uuid */
            folder_id?: string | null;
            is_case?: boolean;
            /** @description A new name creates the model. */
            model: components["schemas"]["Name"];
            name?: components["schemas"]["Name"] | null;
            nfc_uid?: components["schemas"]["HexTag"] | null;
            photo_url?: components["schemas"]["PhotoUrl"] | null;
            rfid_epc?: components["schemas"]["HexTag"] | null;
            rfid_tid?: components["schemas"]["HexTag"] | null;
            serial?: components["schemas"]["ShortText"] | null;
            shelf_location?: components["schemas"]["ShortText"];
        };
        /** @enum {string} */
        AssetStatus: "warehouse" | "event" | "maintenance" | "lost";
        BatchQuantity: number;
        /** @description One event's claim on one model. */
        Booking: {
            /**
             * Format: date-time
             * @description `null` for overdue units, which stay unavailable until they come back.
             */
            end_at: string | null;
            /** Format: uuid */
            event_id: string;
            event_name: string;
            /** Format: int64 */
            quantity: number;
            /** Format: date-time */
            start_at: string;
        };
        BulkCountBatchInput: {
            counts: components["schemas"]["BulkCountInput"][];
            device_id: components["schemas"]["DeviceId"];
        };
        BulkCountDelta: number;
        BulkCountInput: {
            /** @description Added to the check's count, which does not go below zero. */
            delta: components["schemas"]["BulkCountDelta"];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            model_id: string;
        };
        BulkQuantity: number;
        /**
         * Format: date
         * @description A day without a time zone, as `YYYY-MM-DD`.
         */
        CalendarDate: string;
        CaseChange: {
            /** @description Without the assets that were already where the request puts them. */
            changed_asset_ids: string[];
            /** Format: int64 */
            revision: number;
        };
        CaseContentsInput: {
            asset_ids: string[];
        };
        /** @description One write can publish several changes with the same `revision`. */
        Change: {
            /** @description Empty when more than 100 records changed. */
            ids: string[];
            /** Format: int64 */
            revision: number;
            type: components["schemas"]["Topic"];
        };
        ChangePasswordInput: {
            current_password: string;
            new_password: components["schemas"]["NewPassword"];
        };
        /** @description The counts are of tagged assets; bulk stock is counted separately. */
        Check: components["schemas"]["CheckHeader"] & {
            /** Format: int64 */
            checked_count: number;
            /** Format: int64 */
            expected_count: number;
            /**
             * Format: int64
             * @description The bulk units that a finished check did not count. An inventory can skip a bulk model.
             */
            missing_bulk_quantity: number;
            participants: components["schemas"]["CheckParticipant"][];
        };
        CheckBulkLine: {
            /**
             * Format: int32
             * @description The sum of all operators' counts. Finishing moves at most `expected_quantity`.
             */
            counted_quantity: number;
            /** Format: int32 */
            expected_quantity: number;
            /**
             * Format: int32
             * @description The part of the shortfall that was marked as lost.
             */
            lost_quantity: number;
            model: string;
            /** Format: uuid */
            model_id: string;
            photo_url: components["schemas"]["PhotoUrl"] | null;
        };
        CheckChanges: {
            /** @description Always complete. */
            bulk_lines: components["schemas"]["CheckBulkLine"][];
            /** @description Its `id` is the surviving one, also when the request used the id of a start that joined. */
            check: components["schemas"]["CheckHeader"];
            /** @description Each replaces the device's report with the same `asset_id`. */
            damage_reports: components["schemas"]["CheckDamageReport"][];
            /** @description Assets that entered the expected set. */
            expected_asset_ids: string[];
            next_cursor: components["schemas"]["Cursor"] | null;
            /** @description Always complete. */
            participants: components["schemas"]["CheckParticipant"][];
            /** @description Assets that left the expected set. */
            removed_asset_ids: string[];
            /**
             * Format: int64
             * @description On the last page, the next `after_revision`.
             */
            revision: number;
            /** @description Each replaces the device's scan with the same `item_id`. */
            scans: components["schemas"]["CheckScan"][];
        };
        CheckDamageReport: {
            /** Format: uuid */
            asset_id: string;
            note: string;
            photo_url: components["schemas"]["PhotoUrl"] | null;
        };
        CheckDetail: components["schemas"]["Check"] & {
            bulk_lines: components["schemas"]["CheckBulkLine"][];
            missing_asset_ids: string[];
            /**
             * Format: int64
             * @description The company's revision at which this was read.
             */
            revision: number;
        };
        CheckHeader: {
            /** Format: uuid */
            event_id: string | null;
            event_name: string | null;
            /**
             * Format: date-time
             * @description When the check was finished or cancelled.
             */
            finished_at: string | null;
            /** Format: uuid */
            folder_id: string | null;
            folder_name: string | null;
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["CheckKind"];
            /** Format: date-time */
            started_at: string;
            /** Format: uuid */
            started_by: string;
            status: components["schemas"]["CheckStatus"];
        };
        /** @enum {string} */
        CheckKind: "dispatch" | "return" | "inventory";
        CheckParticipant: {
            device_id: string;
            /** Format: date-time */
            last_seen_at: string;
            name: string | null;
            /**
             * Format: int32
             * @description The length of the device's queue at its last report.
             */
            pending_count: number;
            state: components["schemas"]["ParticipantState"];
            /** Format: uuid */
            user_id: string;
        };
        CheckReport: {
            bulk_lines: components["schemas"]["CheckBulkLine"][];
            check: components["schemas"]["Check"];
            /**
             * Format: int64
             * @description The number of assets that marking all as lost would affect.
             */
            losable_count: number;
            /** @description Without the empty sections. */
            sections: components["schemas"]["CheckReportSectionSize"][];
        };
        /**
         * @description The asset's fields are current, and are `null` for an unknown tag. The scan's fields are `null`
         *     for an item that was not read.
         */
        CheckReportItem: {
            can_mark_lost: boolean;
            case_name: string | null;
            code: string | null;
            damage_note: string | null;
            damage_photo_url: components["schemas"]["PhotoUrl"] | null;
            is_deleted: boolean;
            /** Format: uuid */
            item_id: string;
            /** Format: date-time */
            last_seen_at: string | null;
            name: string | null;
            outcome: components["schemas"]["OperationOutcome"] | null;
            photo_url: components["schemas"]["PhotoUrl"] | null;
            /** Format: date-time */
            scanned_at: string | null;
            scanned_by_name: string | null;
            section: components["schemas"]["CheckReportSection"];
            shelf_location: string | null;
            source: components["schemas"]["ScanSource"] | null;
            status: components["schemas"]["AssetStatus"] | null;
            tag_value: string | null;
        };
        /** @enum {string} */
        CheckReportSection: "missing" | "moved" | "damaged" | "superseded" | "late" | "found" | "returned_from_event" | "uncounted" | "unknown_tag" | "checked";
        CheckReportSectionSize: {
            /** Format: int64 */
            item_count: number;
            section: components["schemas"]["CheckReportSection"];
        };
        /** @description The state of one asset or unknown tag in a check. */
        CheckScan: {
            /** Format: uuid */
            asset_id: string | null;
            /** Format: date-time */
            at: string;
            /** @description `portal:<id>` for a portal. */
            device_id: string;
            /**
             * Format: uuid
             * @description Unique in the check. It equals `asset_id` when there is one.
             */
            item_id: string;
            /**
             * @description `counted` and `late` are counted. `undone` and `resolved` are in no list. Any other value
             *     is the reason that the scan is under "Not on list".
             */
            outcome: components["schemas"]["OperationOutcome"];
            resolution: components["schemas"]["ScanResolution"] | null;
            /** Format: int64 */
            revision: number;
            source: components["schemas"]["ScanSource"];
            tag_value: string;
            /** Format: uuid */
            user_id: string;
            /** Format: uuid */
            via_case_id: string | null;
        };
        CheckStartInput: {
            at?: components["schemas"]["Timestamp"] | null;
            /**
             * Format: uuid
             * @description Required for a dispatch or return.
             */
            event_id?: string | null;
            /**
             * Format: uuid
             * @description Limits an inventory to a folder and its subfolders.
             */
            folder_id?: string | null;
            /**
             * Format: uuid
             * @description Client-made. Every check route accepts it, even when the response has another id.
             */
            id?: string | null;
            kind: components["schemas"]["CheckKind"];
        };
        /** @enum {string} */
        CheckStatus: "open" | "finished" | "cancelled";
        Client: {
            active: boolean;
            address: string;
            city: string;
            email: string | null;
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["ClientKind"];
            name: string;
            notes: string;
            phone: string;
            photo_url: components["schemas"]["PhotoUrl"] | null;
            /** Format: int64 */
            revision: number;
            tax_id: string;
        };
        ClientCity: {
            /** Format: int64 */
            client_count: number;
            name: string;
        };
        ClientInput: {
            /** @description Defaults to `true`. */
            active?: boolean | null;
            address?: components["schemas"]["LongText"];
            city?: components["schemas"]["ShortText"];
            email?: components["schemas"]["Email"] | null;
            kind: components["schemas"]["ClientKind"];
            name: components["schemas"]["Name"];
            notes?: components["schemas"]["LongText"];
            phone?: components["schemas"]["ShortText"];
            photo_url?: components["schemas"]["PhotoUrl"] | null;
            tax_id?: components["schemas"]["ShortText"];
        };
        /** @enum {string} */
        ClientKind: "individual" | "company";
        CodeNumber: number;
        CodePrefix: string;
        /** @description A company as one of its members sees it. */
        Company: {
            /** @description A label or NFC tag holds this followed by the asset's id. */
            asset_link_prefix: string;
            currency: components["schemas"]["Currency"];
            /** Format: uuid */
            id: string;
            /** Format: int32 */
            minor_unit_digits: number;
            name: string;
            permissions: components["schemas"]["Permission"][];
            role: components["schemas"]["Role"];
            time_zone: string;
        };
        CompanyInput: {
            currency: components["schemas"]["Currency"];
            name: components["schemas"]["Name"];
            /**
             * @description An IANA name.
             * @example Europe/Lisbon
             */
            time_zone: string;
        };
        CompanyMember: {
            active: boolean;
            email: string;
            /**
             * Format: uuid
             * @description The user's id.
             */
            id: string;
            name: string;
            /** Format: int64 */
            revision: number;
            role: components["schemas"]["Role"];
        };
        CompanyMemberInput: {
            active: boolean;
            role: components["schemas"]["Role"];
        };
        CompanySettings: {
            address: string;
            currency: string;
            /** @description The tax rate that a new quote starts with. */
            default_tax_percent: components["schemas"]["Percent"];
            email: string | null;
            /** @description The currency cannot change once an amount is stored in it. */
            is_currency_locked: boolean;
            /** @description Printed on documents instead of `name`, unless it is empty. */
            legal_name: string;
            name: string;
            phone: string;
            /** @description Printed at the end of each quote. */
            quote_terms: string;
            /** Format: int64 */
            revision: number;
            tax_id: string;
            time_zone: string;
        };
        CompanySettingsInput: {
            address?: components["schemas"]["LongText"];
            currency: components["schemas"]["Currency"];
            default_tax_percent?: components["schemas"]["Percent"];
            email?: components["schemas"]["Email"] | null;
            legal_name?: components["schemas"]["ShortText"];
            name: components["schemas"]["Name"];
            phone?: components["schemas"]["ShortText"];
            quote_terms?: components["schemas"]["LongText"];
            tax_id?: components["schemas"]["ShortText"];
            /**
             * @description An IANA name.
             * @example Europe/Lisbon
             */
            time_zone: string;
        };
        CrewAssignment: {
            /**
             * Format: uuid
             * @description The id of a staff member or a vehicle.
             */
            assignee_id: string;
            /** Format: date-time */
            end_at: string;
            /** Format: uuid */
            event_id: string;
            event_name: string;
            /** @description The assignee is also assigned to this event. */
            is_clash: boolean;
            /** Format: date-time */
            start_at: string;
        };
        /**
         * @description An ISO 4217 code.
         * @example USD
         */
        Currency: string;
        /** @description The `next_cursor` of the previous page. */
        Cursor: string;
        DailyAvailability: {
            bookings: components["schemas"]["Booking"][];
            days: components["schemas"]["DayAvailability"][];
            /** Format: int64 */
            usable_count: number;
        };
        DamageBatchInput: {
            device_id: components["schemas"]["DeviceId"];
            reports: components["schemas"]["DamageInput"][];
        };
        DamageInput: {
            /** Format: uuid */
            asset_id: string;
            at: components["schemas"]["Timestamp"];
            /** Format: uuid */
            id: string;
            note?: components["schemas"]["LongText"];
            photo_url?: components["schemas"]["PhotoUrl"] | null;
        };
        DayAvailability: {
            /**
             * Format: int64
             * @description Negative when the model is overbooked.
             */
            available_count: number;
            /** Format: date */
            date: string;
        };
        /** @enum {string} */
        DecimalSeparator: "point" | "comma";
        DeleteAccountInput: {
            current_password: string;
        };
        DeviceId: string;
        DmxAddress: number;
        DmxFootprint: number;
        DmxPatch: {
            address: components["schemas"]["DmxAddress"];
            footprint: components["schemas"]["DmxFootprint"];
            universe: components["schemas"]["DmxUniverse"];
        };
        DmxUniverse: number;
        DuplicateCode: {
            /** Format: uuid */
            asset_id: string;
            asset_name: string;
            code: string;
        };
        /**
         * Format: email
         * @description An email address. It is stored and compared in lower case.
         */
        Email: string;
        /** @description Each count is the sum of tagged assets and bulk quantities. */
        Event: {
            /** Format: uuid */
            client_id: string;
            client_name: string;
            /** Format: date-time */
            end_at: string;
            /** Format: uuid */
            id: string;
            /** @description `end_at` has passed and `out_count` is not zero. */
            is_overdue: boolean;
            name: string;
            notes: string;
            /**
             * Format: int64
             * @description At the event now.
             */
            out_count: number;
            /**
             * Format: int64
             * @description On the pick list, including what has come back.
             */
            picked_count: number;
            /** Format: uuid */
            quote_id: string | null;
            /** Format: int32 */
            quote_number: number | null;
            /** Format: int64 */
            revision: number;
            /** Format: date-time */
            start_at: string;
            status: components["schemas"]["EventStatus"];
            /**
             * Format: int64
             * @description On the pick list and still to leave.
             */
            to_dispatch_count: number;
            venue: string;
        };
        EventCrew: {
            /**
             * Format: int64
             * @description The sum over `vehicles`.
             */
            capacity_kg: number;
            /** @description `false` while no vehicle is assigned. */
            is_over_capacity: boolean;
            /**
             * Format: double
             * @description The weight of the pick list.
             */
            load_kg: number;
            /** @description Every assignment to another open event that overlaps this one. */
            overlapping_assignments: components["schemas"]["CrewAssignment"][];
            staff: components["schemas"]["StaffMember"][];
            vehicles: components["schemas"]["Vehicle"][];
        };
        EventInput: {
            /** Format: uuid */
            client_id: string;
            /** @description When the gear is back. */
            end_at: components["schemas"]["Timestamp"];
            name: components["schemas"]["Name"];
            notes?: components["schemas"]["LongText"];
            /** @description When the gear leaves. */
            start_at: components["schemas"]["Timestamp"];
            venue?: components["schemas"]["ShortText"];
        };
        EventLosses: components["schemas"]["LossFigures"] & {
            client_name: string;
            /** Format: uuid */
            event_id: string;
            name: string;
            /** Format: date-time */
            start_at: string;
        };
        /** @enum {string} */
        EventStatus: "planned" | "dispatched" | "live" | "returned" | "closed" | "cancelled";
        FinanceEntry: {
            amount: components["schemas"]["Money"];
            description: string;
            /** Format: date */
            due_date: string;
            /** Format: uuid */
            event_id: string | null;
            event_name: string | null;
            /** Format: uuid */
            id: string;
            /** @description Unpaid, and due before today in the company's time zone. */
            is_overdue: boolean;
            kind: components["schemas"]["FinanceEntryKind"];
            paid: boolean;
            /** Format: date */
            paid_date: string | null;
            /** Format: int64 */
            revision: number;
        };
        FinanceEntryInput: {
            amount: components["schemas"]["Money"];
            description?: components["schemas"]["ShortText"];
            due_date: components["schemas"]["CalendarDate"];
            /** Format: uuid */
            event_id?: string | null;
            kind: components["schemas"]["FinanceEntryKind"];
            paid?: boolean;
        };
        /** @enum {string} */
        FinanceEntryKind: "receivable" | "payable";
        FinancePaymentInput: {
            paid: boolean;
        };
        FinanceSummary: {
            /** @description All receivables minus all payables, paid or not. It can be negative. */
            margin: components["schemas"]["Money"];
            payable: components["schemas"]["FinanceTotals"];
            receivable: components["schemas"]["FinanceTotals"];
            unbilled_amount: components["schemas"]["Money"] | null;
        };
        FinanceTotals: {
            /** @description The part of `unpaid` that was due before today. */
            overdue: components["schemas"]["Money"];
            total: components["schemas"]["Money"];
            unpaid: components["schemas"]["Money"];
        };
        Folder: {
            /**
             * Format: int64
             * @description Includes the assets of subfolders.
             */
            asset_count: number;
            /** Format: uuid */
            id: string;
            name: string;
            /** Format: uuid */
            parent_id: string | null;
            /** Format: int64 */
            revision: number;
        };
        FolderInput: {
            name: components["schemas"]["Name"];
            /** Format: uuid */
            parent_id?: string | null;
        };
        FolderMoveInput: {
            asset_ids: string[];
            /**
             * Format: uuid
             * @description `null` takes the assets out of their folders.
             */
            folder_id?: string | null;
        };
        ForgotPasswordInput: {
            email: components["schemas"]["Email"];
        };
        Health: {
            version: string;
        };
        /** @description An EPC, TID or NFC UID. Colons and spaces are dropped, and the digits are stored in upper case. */
        HexTag: string;
        ImportColumn: {
            field: components["schemas"]["ImportField"] | null;
            /** @description The header, or the column's letter if it has none. */
            header: string;
            /** @description The first value below the header. */
            sample: string;
        };
        ImportedAssetRow: {
            /**
             * Format: int32
             * @description Set for a model that is counted by quantity.
             */
            bulk_quantity: number | null;
            code: string | null;
            day_rate: components["schemas"]["Money"] | null;
            /** @description The names from the top-level folder down. */
            folder_path: string[];
            /** @description The company already has this asset or, for a row that is no asset, this model. */
            is_existing: boolean;
            model: string;
            name: string;
            /** Format: int32 */
            row: number;
            serial: string | null;
        };
        ImportedClientRow: {
            active: boolean;
            address: components["schemas"]["LongText"];
            city: components["schemas"]["ShortText"];
            email: components["schemas"]["Email"] | null;
            /** @description The company already has this client. */
            is_existing: boolean;
            kind: components["schemas"]["ClientKind"];
            name: components["schemas"]["Name"];
            notes: components["schemas"]["LongText"];
            phone: components["schemas"]["ShortText"];
            /** Format: int32 */
            row: number;
            tax_id: components["schemas"]["ShortText"];
        };
        ImportError: {
            /** @description The header of the column. */
            column: string | null;
            message: string;
            /**
             * Format: int32
             * @description The row's number in the file. `null` for an error in the mapping.
             */
            row: number | null;
        };
        /** @enum {string} */
        ImportField: "code" | "name" | "model" | "folder" | "serial" | "tracking" | "quantity" | "day_rate" | "replacement_value" | "weight_kg" | "watts" | "model_active" | "shelf_location" | "status" | "status_note" | "rfid_epc" | "rfid_tid" | "nfc_uid" | "dmx_universe" | "dmx_address" | "dmx_footprint" | "is_case" | "case_code" | "kind" | "tax_id" | "email" | "phone" | "address" | "city" | "notes" | "active";
        ImportFieldOption: {
            field: components["schemas"]["ImportField"];
            label: string;
        };
        /** @description How the file was read. */
        ImportLayout: {
            column_mapping: components["schemas"]["ImportColumn"][];
            decimal_separator: components["schemas"]["DecimalSeparator"] | null;
            /** @description The fields that a column can be mapped to. */
            fields: components["schemas"]["ImportFieldOption"][];
            has_ambiguous_numbers: boolean;
            /** Format: int32 */
            header_row: number;
            /** @description The filled rows below the header, without headings, repeated headers and totals. */
            row_count: number;
            sheet: string | null;
            /** @description Empty for a CSV file. */
            sheet_names: string[];
        };
        ImportPreview_ImportedAssetRow: components["schemas"]["ImportLayout"] & {
            error_count: number;
            /** @description The first 100 errors, by row. */
            errors: components["schemas"]["ImportError"][];
            /** @description The first 20 valid rows. */
            rows: {
                /**
                 * Format: int32
                 * @description Set for a model that is counted by quantity.
                 */
                bulk_quantity: number | null;
                code: string | null;
                day_rate: components["schemas"]["Money"] | null;
                /** @description The names from the top-level folder down. */
                folder_path: string[];
                /** @description The company already has this asset or, for a row that is no asset, this model. */
                is_existing: boolean;
                model: string;
                name: string;
                /** Format: int32 */
                row: number;
                serial: string | null;
            }[];
            totals: components["schemas"]["ImportTotals"];
        };
        ImportPreview_ImportedClientRow: components["schemas"]["ImportLayout"] & {
            error_count: number;
            /** @description The first 100 errors, by row. */
            errors: components["schemas"]["ImportError"][];
            /** @description The first 20 valid rows. */
            rows: {
                active: boolean;
                address: components["schemas"]["LongText"];
                city: components["schemas"]["ShortText"];
                email: components["schemas"]["Email"] | null;
                /** @description The company already has this client. */
                is_existing: boolean;
                kind: components["schemas"]["ClientKind"];
                name: components["schemas"]["Name"];
                notes: components["schemas"]["LongText"];
                phone: components["schemas"]["ShortText"];
                /** Format: int32 */
                row: number;
                tax_id: components["schemas"]["ShortText"];
            }[];
            totals: components["schemas"]["ImportTotals"];
        };
        ImportProgress: {
            /** Format: int32 */
            saved_count: number;
            /** Format: int32 */
            total_count: number;
        };
        ImportResult: {
            /** Format: int64 */
            revision: number;
            totals: components["schemas"]["ImportTotals"];
        };
        ImportTotals: {
            /** @description The assets or clients that the company already has. They are not changed. */
            existing_count: number;
            /** @description These keep their prices and quantities. */
            existing_model_count: number;
            /** @description The new assets whose rows have no code. */
            generated_code_count: number;
            /**
             * Format: int64
             * @description The units of the new models that are counted by quantity.
             */
            new_bulk_quantity: number;
            /** @description The assets or clients that are added. */
            new_count: number;
            new_folder_count: number;
            new_model_count: number;
        };
        Invite: {
            email: string;
            /** Format: date-time */
            expires_at: string;
            /** Format: uuid */
            id: string;
            is_expired: boolean;
            role: components["schemas"]["Role"];
        };
        InviteCodeInput: {
            code: components["schemas"]["OneTimeCode"];
        };
        InviteInput: {
            email: components["schemas"]["Email"];
            role: components["schemas"]["Role"];
        };
        InvitePreview: {
            company_name: string;
            email: string;
            /** @description Whether the invited person signs in or signs up before accepting. */
            has_account: boolean;
            role: components["schemas"]["Role"];
        };
        IssuedInvite: components["schemas"]["Invite"] & {
            /** @description Returned only here, for the admin to pass on when mail fails. */
            code: components["schemas"]["OneTimeCode"];
            /** @description `false` when the server has no `SMTP_URL`. */
            is_mail_queued: boolean;
            /** Format: int64 */
            revision: number;
        };
        Login: {
            access_token: components["schemas"]["Secret"];
            refresh_token: components["schemas"]["Secret"] | null;
            user: components["schemas"]["User"];
        };
        LongText: string;
        LossFigures: {
            /**
             * Format: int64
             * @description Units that went from the event to maintenance.
             */
            damaged_count: number;
            /**
             * Format: int64
             * @description Units that were marked as lost at the event and have not been found.
             */
            lost_count: number;
            /**
             * Format: int64
             * @description Units that are still out after the event was returned.
             */
            missing_count: number;
            /** @description The replacement value of the lost and missing units whose model has one. */
            value: components["schemas"]["Money"];
        };
        LossInput: {
            asset_ids?: string[];
            /** @description Every missing asset that is not flagged as moved. */
            includes_all_assets?: boolean;
            /** @description Bulk models whose shortfall is deducted from the stock. */
            model_ids?: string[];
        };
        LossReport: {
            /** @description The events with an affected unit. */
            event_count: number;
            /** @description The 50 events with the most affected units. */
            events: components["schemas"]["EventLosses"][];
            total: components["schemas"]["LossFigures"];
        };
        LossResult: {
            lost_asset_count: number;
            /** Format: int64 */
            lost_bulk_quantity: number;
            /** Format: int64 */
            revision: number;
        };
        Model: {
            active: boolean;
            /**
             * Format: int32
             * @description The number owned of a model that is counted by quantity; `null` for one with tagged assets.
             */
            bulk_quantity: number | null;
            counts: components["schemas"]["ModelCounts"];
            day_rate: components["schemas"]["Money"];
            /** Format: uuid */
            id: string;
            name: string;
            photo_url: components["schemas"]["PhotoUrl"] | null;
            replacement_value: components["schemas"]["Money"] | null;
            /** Format: int64 */
            revision: number;
            /** Format: int32 */
            watts: number | null;
            weight_kg: components["schemas"]["Weight"] | null;
        };
        ModelAvailability: {
            /**
             * Format: int64
             * @description Negative when the model is overbooked.
             */
            available_count: number;
            /** @description The events that compete for the model in the window. */
            bookings: components["schemas"]["Booking"][];
            model: string;
            /** Format: uuid */
            model_id: string;
            /**
             * Format: int64
             * @description The units owned, less those in maintenance or lost.
             */
            usable_count: number;
        };
        /** @description The number of units in each status. */
        ModelCounts: {
            /** Format: int64 */
            event: number;
            /** Format: int64 */
            lost: number;
            /** Format: int64 */
            maintenance: number;
            /** Format: int64 */
            total: number;
            /** Format: int64 */
            warehouse: number;
        };
        ModelInput: {
            /** @description Defaults to `true`. */
            active?: boolean | null;
            bulk_quantity?: components["schemas"]["BulkQuantity"] | null;
            day_rate?: components["schemas"]["Money"] | null;
            name: components["schemas"]["Name"];
            photo_url?: components["schemas"]["PhotoUrl"] | null;
            replacement_value?: components["schemas"]["Money"] | null;
            watts?: components["schemas"]["Watts"] | null;
            weight_kg?: components["schemas"]["Weight"] | null;
        };
        ModelQuantity: {
            /** Format: uuid */
            model_id: string;
            /** Format: int32 */
            quantity: number;
        };
        ModelUtilisation: {
            /** Format: int64 */
            event_count: number;
            model: string;
            /** Format: uuid */
            model_id: string;
            /**
             * Format: int64
             * @description The units owned now, without lost ones.
             */
            unit_count: number;
            /** @description The time for which units were booked, as a share of `unit_count` times the period. */
            utilisation_percent: string;
        };
        /**
         * @description An amount as a decimal string. A response has exactly the currency's minor-unit digits.
         * @example 19.99
         */
        Money: string;
        MoveBatchInput: {
            moves: components["schemas"]["MoveInput"][];
        };
        MoveInput: {
            /** Format: uuid */
            asset_id: string;
            at: components["schemas"]["Timestamp"];
            /**
             * Format: uuid
             * @description Required when `status` is `event`, and otherwise ignored.
             */
            event_id?: string | null;
            /** Format: uuid */
            id: string;
            note?: components["schemas"]["LongText"] | null;
            source?: components["schemas"]["ScanSource"] | null;
            status: components["schemas"]["AssetStatus"];
        };
        Name: string;
        NewPassword: string;
        NfcTagInput: {
            nfc_uid: components["schemas"]["HexTag"] | null;
            /** @description Removes the tag from the asset that has it. */
            take_over?: boolean;
        };
        /** @description A random code that a person can type. Case, spaces and hyphens are ignored. */
        OneTimeCode: string;
        /** @enum {string} */
        OperationOutcome: "applied" | "superseded" | "counted" | "late" | "not_on_list" | "already_dispatched" | "at_other_event" | "in_maintenance" | "in_warehouse" | "lost" | "out_of_scope" | "unknown_tag" | "count_revoked" | "resolved" | "undone" | "check_cancelled" | "check_finished" | "event_closed" | "event_not_found" | "asset_not_found" | "forbidden" | "invalid";
        OperationResult: {
            /** @description The check had already read this asset or tag, with the same outcome. */
            duplicate: boolean;
            /** Format: uuid */
            id: string;
            outcome: components["schemas"]["OperationOutcome"];
        };
        OperationResults: {
            /** @description In the order of the request. */
            results: components["schemas"]["OperationResult"][];
            /** Format: int64 */
            revision: number;
        };
        Page_Asset: {
            items: {
                code: string;
                /** Format: uuid */
                current_event_id: string | null;
                current_event_name: string | null;
                /** Format: int32 */
                dmx_address: number | null;
                /** Format: int32 */
                dmx_footprint: number | null;
                /** Format: int32 */
                dmx_universe: number | null;
                /** Format: uuid */
                folder_id: string | null;
                folder_name: string | null;
                /** Format: uuid */
                id: string;
                is_case: boolean;
                model: string;
                /** Format: uuid */
                model_id: string;
                name: string;
                nfc_uid: string | null;
                own_photo_url: components["schemas"]["PhotoUrl"] | null;
                parent_case_code: string | null;
                /** Format: uuid */
                parent_case_id: string | null;
                parent_case_name: string | null;
                photo_url: components["schemas"]["PhotoUrl"] | null;
                /** Format: int64 */
                revision: number;
                rfid_epc: string | null;
                rfid_tid: string | null;
                serial: string | null;
                shelf_location: string;
                status: components["schemas"]["AssetStatus"];
                status_note: string | null;
                /** Format: date-time */
                status_observed_at: string | null;
                /** Format: date-time */
                updated_at: string;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_AssetHistoryEntry: {
            items: {
                /** Format: uuid */
                asset_id: string;
                /** Format: date-time */
                at: string;
                /** Format: uuid */
                case_id: string | null;
                case_name: string | null;
                changes: components["schemas"]["AssetFieldChange"][];
                /** Format: uuid */
                check_id: string | null;
                /** Format: uuid */
                event_id: string | null;
                event_name: string | null;
                /** Format: int64 */
                id: number;
                /** @description The change arrived after a newer one and did not take effect. */
                is_superseded: boolean;
                note: string | null;
                photo_url: components["schemas"]["PhotoUrl"] | null;
                source: components["schemas"]["ScanSource"] | null;
                type: components["schemas"]["AssetHistoryType"];
                /** Format: uuid */
                user_id: string;
                /** @description `null` once the user has deleted their account. */
                user_name: string | null;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_Check: {
            items: (components["schemas"]["CheckHeader"] & {
                /** Format: int64 */
                checked_count: number;
                /** Format: int64 */
                expected_count: number;
                /**
                 * Format: int64
                 * @description The bulk units that a finished check did not count. An inventory can skip a bulk model.
                 */
                missing_bulk_quantity: number;
                participants: components["schemas"]["CheckParticipant"][];
            })[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_CheckParticipant: {
            items: {
                device_id: string;
                /** Format: date-time */
                last_seen_at: string;
                name: string | null;
                /**
                 * Format: int32
                 * @description The length of the device's queue at its last report.
                 */
                pending_count: number;
                state: components["schemas"]["ParticipantState"];
                /** Format: uuid */
                user_id: string;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_CheckReportItem: {
            items: {
                can_mark_lost: boolean;
                case_name: string | null;
                code: string | null;
                damage_note: string | null;
                damage_photo_url: components["schemas"]["PhotoUrl"] | null;
                is_deleted: boolean;
                /** Format: uuid */
                item_id: string;
                /** Format: date-time */
                last_seen_at: string | null;
                name: string | null;
                outcome: components["schemas"]["OperationOutcome"] | null;
                photo_url: components["schemas"]["PhotoUrl"] | null;
                /** Format: date-time */
                scanned_at: string | null;
                scanned_by_name: string | null;
                section: components["schemas"]["CheckReportSection"];
                shelf_location: string | null;
                source: components["schemas"]["ScanSource"] | null;
                status: components["schemas"]["AssetStatus"] | null;
                tag_value: string | null;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_Client: {
            items: {
                active: boolean;
                address: string;
                city: string;
                email: string | null;
                /** Format: uuid */
                id: string;
                kind: components["schemas"]["ClientKind"];
                name: string;
                notes: string;
                phone: string;
                photo_url: components["schemas"]["PhotoUrl"] | null;
                /** Format: int64 */
                revision: number;
                tax_id: string;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_ClientCity: {
            items: {
                /** Format: int64 */
                client_count: number;
                name: string;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_Company: {
            items: {
                /** @description A label or NFC tag holds this followed by the asset's id. */
                asset_link_prefix: string;
                currency: components["schemas"]["Currency"];
                /** Format: uuid */
                id: string;
                /** Format: int32 */
                minor_unit_digits: number;
                name: string;
                permissions: components["schemas"]["Permission"][];
                role: components["schemas"]["Role"];
                time_zone: string;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_CompanyMember: {
            items: {
                active: boolean;
                email: string;
                /**
                 * Format: uuid
                 * @description The user's id.
                 */
                id: string;
                name: string;
                /** Format: int64 */
                revision: number;
                role: components["schemas"]["Role"];
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_Event: {
            items: {
                /** Format: uuid */
                client_id: string;
                client_name: string;
                /** Format: date-time */
                end_at: string;
                /** Format: uuid */
                id: string;
                /** @description `end_at` has passed and `out_count` is not zero. */
                is_overdue: boolean;
                name: string;
                notes: string;
                /**
                 * Format: int64
                 * @description At the event now.
                 */
                out_count: number;
                /**
                 * Format: int64
                 * @description On the pick list, including what has come back.
                 */
                picked_count: number;
                /** Format: uuid */
                quote_id: string | null;
                /** Format: int32 */
                quote_number: number | null;
                /** Format: int64 */
                revision: number;
                /** Format: date-time */
                start_at: string;
                status: components["schemas"]["EventStatus"];
                /**
                 * Format: int64
                 * @description On the pick list and still to leave.
                 */
                to_dispatch_count: number;
                venue: string;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_FinanceEntry: {
            items: {
                amount: components["schemas"]["Money"];
                description: string;
                /** Format: date */
                due_date: string;
                /** Format: uuid */
                event_id: string | null;
                event_name: string | null;
                /** Format: uuid */
                id: string;
                /** @description Unpaid, and due before today in the company's time zone. */
                is_overdue: boolean;
                kind: components["schemas"]["FinanceEntryKind"];
                paid: boolean;
                /** Format: date */
                paid_date: string | null;
                /** Format: int64 */
                revision: number;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_Folder: {
            items: {
                /**
                 * Format: int64
                 * @description Includes the assets of subfolders.
                 */
                asset_count: number;
                /** Format: uuid */
                id: string;
                name: string;
                /** Format: uuid */
                parent_id: string | null;
                /** Format: int64 */
                revision: number;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_Invite: {
            items: {
                email: string;
                /** Format: date-time */
                expires_at: string;
                /** Format: uuid */
                id: string;
                is_expired: boolean;
                role: components["schemas"]["Role"];
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_Model: {
            items: {
                active: boolean;
                /**
                 * Format: int32
                 * @description The number owned of a model that is counted by quantity; `null` for one with tagged assets.
                 */
                bulk_quantity: number | null;
                counts: components["schemas"]["ModelCounts"];
                day_rate: components["schemas"]["Money"];
                /** Format: uuid */
                id: string;
                name: string;
                photo_url: components["schemas"]["PhotoUrl"] | null;
                replacement_value: components["schemas"]["Money"] | null;
                /** Format: int64 */
                revision: number;
                /** Format: int32 */
                watts: number | null;
                weight_kg: components["schemas"]["Weight"] | null;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_ModelAvailability: {
            items: {
                /**
                 * Format: int64
                 * @description Negative when the model is overbooked.
                 */
                available_count: number;
                /** @description The events that compete for the model in the window. */
                bookings: components["schemas"]["Booking"][];
                model: string;
                /** Format: uuid */
                model_id: string;
                /**
                 * Format: int64
                 * @description The units owned, less those in maintenance or lost.
                 */
                usable_count: number;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_PickItem: {
            items: {
                /** Format: uuid */
                asset_id: string;
                /** @description The code of the case that holds the asset now. */
                case_code: string | null;
                code: string;
                is_case: boolean;
                /** @description `false` for an asset that was moved to the event without being picked. */
                is_listed: boolean;
                /** Format: uuid */
                model_id: string;
                name: string;
                shelf_location: string;
                state: components["schemas"]["PickItemState"];
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_Portal: {
            items: {
                /**
                 * Format: uuid
                 * @description The open check to which the portal is attached.
                 */
                check_id: string | null;
                check_kind: components["schemas"]["CheckKind"] | null;
                /** @description The name of that check's event or folder. */
                check_subject: string | null;
                has_credential: boolean;
                /** Format: uuid */
                id: string;
                /**
                 * Format: int64
                 * @description Reads since attaching that were stamped before it: buffered ones, or a clock that is behind.
                 */
                ignored_read_count: number;
                /**
                 * Format: date-time
                 * @description The time of the portal's last post.
                 */
                last_seen_at: string | null;
                name: string;
                /** Format: int64 */
                revision: number;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_QuoteSummary: {
            items: {
                /** Format: uuid */
                client_id: string;
                client_name: string;
                /** Format: date */
                end_date: string;
                /** Format: uuid */
                id: string;
                name: string;
                /** Format: int32 */
                number: number;
                /** Format: date */
                start_date: string;
                status: components["schemas"]["QuoteStatus"];
                total: components["schemas"]["Money"];
                venue: string;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_StaffMember: {
            items: {
                active: boolean;
                /** Format: uuid */
                id: string;
                name: string;
                phone: string;
                /** Format: int64 */
                revision: number;
                role: string;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_UncountedScan: {
            items: {
                /** Format: uuid */
                asset_id: string | null;
                /** @description The event at which the asset is recorded. */
                current_event_name: string | null;
                /** Format: uuid */
                item_id: string;
                reason: components["schemas"]["OperationOutcome"] | null;
                replaced_asset: components["schemas"]["ReplacedAsset"] | null;
                /** @description An overlapping event that has the asset on its pick list. */
                reserving_event_name: string | null;
                /** @description What can be done about it, the best fit first. */
                resolutions: components["schemas"]["ScanResolution"][];
                source: components["schemas"]["ScanSource"];
                tag_value: string;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        Page_Vehicle: {
            items: {
                active: boolean;
                /** Format: int32 */
                capacity_kg: number;
                /** Format: uuid */
                id: string;
                model: string;
                plate: string;
                /** Format: int64 */
                revision: number;
            }[];
            next_cursor: components["schemas"]["Cursor"] | null;
        };
        PageSize: number;
        /** @enum {string} */
        ParticipantState: "connected" | "disconnected" | "left";
        PendingCount: number;
        /**
         * @description A percentage from 0 to 100, as a decimal string.
         * @example 12.5
         */
        Percent: string;
        /** @enum {string} */
        Permission: "read" | "scan" | "manage_assets" | "edit_pick_lists" | "edit_sales" | "read_finance" | "edit_finance" | "administer";
        PhotoUpload: {
            /**
             * Format: binary
             * @description A JPEG, PNG or WebP image of at most 5 MB.
             */
            file: string;
        };
        /** @description The `url` that `POST /media` returned, relative to the server's address. */
        PhotoUrl: string;
        /** @description An asset that was already on the pick list is in neither list. */
        PickAddition: {
            added_asset_ids: string[];
            rejected: components["schemas"]["PickRejection"][];
            /** Format: int64 */
            revision: number;
        };
        PickFill: {
            added_asset_ids: string[];
            /** Format: int64 */
            revision: number;
            /** @description How many of the requested units of each tagged model were not free. */
            shortages: components["schemas"]["ModelQuantity"][];
        };
        PickItem: {
            /** Format: uuid */
            asset_id: string;
            /** @description The code of the case that holds the asset now. */
            case_code: string | null;
            code: string;
            is_case: boolean;
            /** @description `false` for an asset that was moved to the event without being picked. */
            is_listed: boolean;
            /** Format: uuid */
            model_id: string;
            name: string;
            shelf_location: string;
            state: components["schemas"]["PickItemState"];
        };
        PickItemsInput: {
            asset_ids: string[];
        };
        /** @enum {string} */
        PickItemState: "to_dispatch" | "at_other_event" | "maintenance" | "out" | "returned" | "lost" | "unused";
        PickList: {
            /** Format: int64 */
            case_count: number;
            /** @description By name: each model that is picked, quoted or at the event. */
            models: components["schemas"]["PickListModel"][];
            /**
             * Format: int64
             * @description The picked units that `weight_kg` omits because their model has no weight.
             */
            unweighed_count: number;
            /** Format: int64 */
            watts: number;
            /** Format: double */
            weight_kg: number;
        };
        /** @description An asset of the pick list that another event has reserved during the new dates. */
        PickListClash: {
            asset_code: string;
            /** Format: uuid */
            asset_id: string;
            asset_name: string;
            /** Format: uuid */
            event_id: string;
            event_name: string;
        };
        /** @description The `details` of the error `pick_list_clash`. */
        PickListClashDetails: {
            clashes: components["schemas"]["PickListClash"][];
        };
        PickListModel: {
            /** Format: int64 */
            at_other_event_count: number;
            /** Format: int64 */
            case_count: number;
            is_bulk: boolean;
            /** Format: int64 */
            lost_count: number;
            /** Format: int64 */
            maintenance_count: number;
            /** Format: uuid */
            model_id: string;
            name: string;
            /** Format: int64 */
            out_count: number;
            photo_url: components["schemas"]["PhotoUrl"] | null;
            /**
             * Format: int64
             * @description Includes what has come back.
             */
            picked_count: number;
            /**
             * Format: int32
             * @description Quoted minus sub-hired. `null` for a model that the event's quote does not have.
             */
            quoted_count: number | null;
            /** Format: int64 */
            returned_count: number;
            /**
             * Format: int64
             * @description Still to leave, including `maintenance_count` and `at_other_event_count`.
             */
            to_dispatch_count: number;
            /** Format: int32 */
            unit_watts: number | null;
            unit_weight_kg: string | null;
        };
        PickModelInput: {
            /** Format: uuid */
            model_id: string;
            /** @description For a tagged model, the number of units to add. For a bulk model, the new total. */
            quantity: components["schemas"]["PickQuantity"];
        };
        PickModelsInput: {
            models: components["schemas"]["PickModelInput"][];
        };
        PickQuantity: number;
        PickRejection: {
            asset_code: string | null;
            /** Format: uuid */
            asset_id: string;
            asset_name: string | null;
            /**
             * Format: uuid
             * @description The overlapping event that has reserved the asset.
             */
            event_id: string | null;
            event_name: string | null;
            reason: components["schemas"]["PickRejectionReason"];
        };
        /** @enum {string} */
        PickRejectionReason: "not_found" | "maintenance" | "lost" | "reserved";
        PickRemoval: {
            removed_asset_ids: string[];
            /** Format: int64 */
            revision: number;
        };
        PickRemovalInput: {
            asset_ids?: string[];
            /**
             * Format: uuid
             * @description Also removes every asset of this model.
             */
            model_id?: string | null;
        };
        Portal: {
            /**
             * Format: uuid
             * @description The open check to which the portal is attached.
             */
            check_id: string | null;
            check_kind: components["schemas"]["CheckKind"] | null;
            /** @description The name of that check's event or folder. */
            check_subject: string | null;
            has_credential: boolean;
            /** Format: uuid */
            id: string;
            /**
             * Format: int64
             * @description Reads since attaching that were stamped before it: buffered ones, or a clock that is behind.
             */
            ignored_read_count: number;
            /**
             * Format: date-time
             * @description The time of the portal's last post.
             */
            last_seen_at: string | null;
            name: string;
            /** Format: int64 */
            revision: number;
        };
        PortalAttachmentInput: {
            /** Format: uuid */
            check_id: string;
        };
        /** @description What to enter in the reader. The password cannot be read again. */
        PortalCredential: {
            password: components["schemas"]["Secret"];
            portal: components["schemas"]["Portal"];
            url: string;
            /** Format: uuid */
            username: string;
        };
        PortalInput: {
            name: components["schemas"]["Name"];
        };
        PortalReadResult: {
            /** @description The number of distinct tags that were passed to a check. */
            recorded_count: number;
        };
        PresenceInput: {
            device_id: components["schemas"]["DeviceId"];
            /** @description The device is closing the check's screen. It has left only if nothing is pending. */
            is_leaving?: boolean;
            pending_count?: components["schemas"]["PendingCount"] | null;
        };
        /** @description The body of every error response. */
        Problem: {
            /** @description Stable, for clients to branch on. */
            code: string;
            /** @description Data that belongs to `code`; the route describes it. */
            details?: unknown;
            /** @description A message for each rejected field of the request, by its path. */
            fields?: {
                [key: string]: string;
            };
            /** @description For the user, in the language of `Accept-Language`. */
            message: string;
        };
        Quote: {
            client: components["schemas"]["Client"];
            /** Format: uuid */
            client_id: string;
            /** Format: date-time */
            created_at: string;
            discount_amount: components["schemas"]["Money"];
            discount_percent: components["schemas"]["Percent"];
            /** Format: date */
            end_date: string;
            equipment_total: components["schemas"]["Money"];
            /**
             * Format: uuid
             * @description The event that approving the quote created.
             */
            event_id: string | null;
            /** Format: uuid */
            id: string;
            lines: components["schemas"]["QuoteLine"][];
            name: string;
            notes: string;
            /** Format: int32 */
            number: number;
            /** Format: int64 */
            revision: number;
            service_total: components["schemas"]["Money"];
            /** Format: date */
            start_date: string;
            status: components["schemas"]["QuoteStatus"];
            /** Format: date-time */
            status_changed_at: string;
            tax_amount: components["schemas"]["Money"];
            tax_percent: components["schemas"]["Percent"];
            total: components["schemas"]["Money"];
            venue: string;
        };
        QuoteDayCount: number;
        QuoteInput: {
            /** Format: uuid */
            client_id: string;
            /** @description Applies to equipment lines only. */
            discount_percent?: components["schemas"]["Percent"];
            end_date: components["schemas"]["CalendarDate"];
            lines?: components["schemas"]["QuoteLineInput"][];
            /** @description Becomes the name of the event. Without it, the event takes the client's name. */
            name?: components["schemas"]["QuoteName"];
            /** @description Printed on the PDF. */
            notes?: components["schemas"]["LongText"];
            start_date: components["schemas"]["CalendarDate"];
            tax_percent?: components["schemas"]["Percent"];
            venue?: components["schemas"]["ShortText"];
        };
        QuoteLine: {
            /** Format: int32 */
            days: number;
            /** @description The text of a service line. */
            description: string;
            model: string | null;
            /**
             * Format: uuid
             * @description `null` for a service line.
             */
            model_id: string | null;
            /** Format: int32 */
            qty: number;
            /** Format: int32 */
            sub_hired_qty: number;
            supplier: string;
            total: components["schemas"]["Money"];
            unit_price: components["schemas"]["Money"];
        };
        /** @description An equipment line has `model_id` or `model`. A service line has `description` instead. */
        QuoteLineInput: {
            /** @description The days that are charged. */
            days: components["schemas"]["QuoteDayCount"];
            description?: components["schemas"]["ShortText"];
            model?: components["schemas"]["Name"] | null;
            /** Format: uuid */
            model_id?: string | null;
            qty: components["schemas"]["QuoteQuantity"];
            sub_hired_qty?: components["schemas"]["SubHiredQuantity"] | null;
            supplier?: components["schemas"]["ShortText"];
            unit_price?: components["schemas"]["Money"] | null;
        };
        QuoteName: string;
        QuoteQuantity: number;
        /** @enum {string} */
        QuoteStatus: "draft" | "sent" | "approved" | "lost";
        QuoteStatusInput: {
            status: components["schemas"]["UnapprovedQuoteStatus"];
        };
        QuoteSummary: {
            /** Format: uuid */
            client_id: string;
            client_name: string;
            /** Format: date */
            end_date: string;
            /** Format: uuid */
            id: string;
            name: string;
            /** Format: int32 */
            number: number;
            /** Format: date */
            start_date: string;
            status: components["schemas"]["QuoteStatus"];
            total: components["schemas"]["Money"];
            venue: string;
        };
        RefreshTokenInput: {
            refresh_token?: components["schemas"]["Secret"] | null;
        };
        ReplacedAsset: {
            code: string;
            /** Format: uuid */
            id: string;
        };
        ResetPasswordInput: {
            code: components["schemas"]["OneTimeCode"];
            email: components["schemas"]["Email"];
            password: components["schemas"]["NewPassword"];
            /** @description Returns the refresh token in an HttpOnly cookie instead of the body. */
            use_cookie?: boolean;
        };
        ResolutionBatchInput: {
            items: components["schemas"]["ResolutionInput"][];
        };
        ResolutionInput: {
            /**
             * Format: uuid
             * @description For `assign`, the asset that the tag is on; the scan then counts as a read of it. Store the
             *     tag with `PUT /assets/{id}/rfid-tag` or `/nfc-tag` first.
             */
            asset_id?: string | null;
            /** Format: uuid */
            item_id: string;
            resolution: components["schemas"]["ScanResolution"];
        };
        ResolutionResult: {
            /** @description Without the items whose resolution no longer fits. */
            resolved_item_ids: string[];
            /** Format: int64 */
            revision: number;
        };
        RevenueFigures: {
            /** @description The sum of payables, paid or not. */
            cost: components["schemas"]["Money"];
            /** @description Revenue minus cost. It can be negative. */
            margin: components["schemas"]["Money"];
            /** @description `null` without revenue. */
            margin_percent: string | null;
            /** @description The sum of receivables, paid or not. */
            revenue: components["schemas"]["Money"];
        };
        RevenueMonth: components["schemas"]["RevenueFigures"] & {
            /**
             * Format: date
             * @description The month's first day.
             */
            month: string;
        };
        RevenueReport: {
            /** @description Every month that the period touches, in order. */
            months: components["schemas"]["RevenueMonth"][];
            total: components["schemas"]["RevenueFigures"];
        };
        RfidTagInput: {
            rfid_epc: components["schemas"]["HexTag"] | null;
            rfid_tid?: components["schemas"]["HexTag"] | null;
            /** @description Removes the tag from the asset that has it. */
            take_over?: boolean;
        };
        /** @enum {string} */
        Role: "admin" | "commercial" | "warehouse" | "field" | "finance";
        ScanBatchInput: {
            device_id: components["schemas"]["DeviceId"];
            scans: components["schemas"]["ScanInput"][];
        };
        ScanInput: {
            /**
             * Format: uuid
             * @description What the device resolved `tag_value` to. It takes precedence, since tags can be replaced.
             */
            asset_id?: string | null;
            at: components["schemas"]["Timestamp"];
            /** Format: uuid */
            id: string;
            source: components["schemas"]["ScanSource"];
            tag_value: components["schemas"]["TagValue"];
            /**
             * Format: uuid
             * @description The case whose scan counted this asset.
             */
            via_case_id?: string | null;
        };
        /**
         * @description A way to settle a scan that was not counted.
         * @enum {string}
         */
        ScanResolution: "swap" | "add" | "count" | "transfer" | "return_from_event" | "found" | "assign";
        /** @enum {string} */
        ScanSource: "rfid" | "nfc" | "qr" | "manual";
        SearchGroup_AssetMatch: {
            has_more: boolean;
            items: {
                code: string;
                /** Format: uuid */
                id: string;
                name: string;
                status: components["schemas"]["AssetStatus"];
            }[];
        };
        SearchGroup_ClientMatch: {
            has_more: boolean;
            items: {
                city: string;
                /** Format: uuid */
                id: string;
                kind: components["schemas"]["ClientKind"];
                name: string;
            }[];
        };
        SearchGroup_EventMatch: {
            has_more: boolean;
            items: {
                client_name: string;
                /** Format: uuid */
                id: string;
                name: string;
                /** Format: date-time */
                start_at: string;
                status: components["schemas"]["EventStatus"];
            }[];
        };
        SearchGroup_QuoteMatch: {
            has_more: boolean;
            items: {
                client_name: string;
                /** Format: uuid */
                id: string;
                name: string;
                /** Format: int32 */
                number: number;
                /** Format: date */
                start_date: string;
                status: components["schemas"]["QuoteStatus"];
            }[];
        };
        SearchResults: {
            assets: components["schemas"]["SearchGroup_AssetMatch"];
            clients: components["schemas"]["SearchGroup_ClientMatch"];
            events: components["schemas"]["SearchGroup_EventMatch"];
            quotes: components["schemas"]["SearchGroup_QuoteMatch"];
        };
        /** @description A random token. The database stores only its hash. */
        Secret: string;
        ShortText: string;
        SignInInput: {
            email: components["schemas"]["Email"];
            password: string;
            /** @description Returns the refresh token in an HttpOnly cookie instead of the body. */
            use_cookie?: boolean;
        };
        SignUpInput: {
            email: components["schemas"]["Email"];
            name?: components["schemas"]["Name"] | null;
            password: components["schemas"]["NewPassword"];
            /** @description Returns the refresh token in an HttpOnly cookie instead of the body. */
            use_cookie?: boolean;
        };
        SocketMessage: components["schemas"]["StatusMessage"] | components["schemas"]["Change"];
        StaffMember: {
            active: boolean;
            /** Format: uuid */
            id: string;
            name: string;
            phone: string;
            /** Format: int64 */
            revision: number;
            role: string;
        };
        StaffMemberInput: {
            /** @description Defaults to `true`. */
            active?: boolean | null;
            name: components["schemas"]["Name"];
            phone?: components["schemas"]["ShortText"];
            role?: components["schemas"]["ShortText"];
        };
        /** @description Sent after authentication and every 20 seconds. A device that is behind `revision` catches up. */
        StatusMessage: {
            /** Format: int64 */
            revision: number;
            /** Format: date-time */
            server_time: string;
            /** Format: uuid */
            sync_epoch: string;
            /** @enum {string} */
            type: "heartbeat";
        };
        SubHiredQuantity: number;
        SyncBulkModel: {
            /** Format: uuid */
            model_id: string;
            name: string;
            /** Format: int32 */
            out_count: number;
            /** Format: int32 */
            to_dispatch_count: number;
        };
        SyncEvent: {
            /** Format: date-time */
            end_at: string;
            /** Format: uuid */
            id: string;
            name: string;
            /** @description Changes whenever the event's `SyncPickList` does. */
            pick_list_hash: string;
            /** Format: date-time */
            start_at: string;
            status: components["schemas"]["EventStatus"];
            venue: string;
        };
        SyncFolder: {
            /** Format: uuid */
            id: string;
            name: string;
            /** Format: uuid */
            parent_id: string | null;
        };
        SyncPickList: {
            bulk_models: components["schemas"]["SyncBulkModel"][];
            /** @description The assets whose reservation has not ended, including those at the event. */
            reserved_asset_ids: string[];
        };
        SyncState: {
            /** @description At most 100 open events: those that have left, then those that start nearest to now. */
            events: components["schemas"]["SyncEvent"][];
            folders: components["schemas"]["SyncFolder"][];
            open_check_ids: string[];
            /** Format: int64 */
            revision: number;
            /** Format: date-time */
            server_time: string;
            /** Format: uuid */
            sync_epoch: string;
        };
        TagValue: string;
        /**
         * Format: date-time
         * @description An instant, in RFC 3339 format.
         */
        Timestamp: string;
        /** @enum {string} */
        Topic: "asset.updated" | "check.finished" | "check.updated" | "client.updated" | "company.updated" | "event.updated" | "finance.updated" | "folder.updated" | "member.updated" | "model.updated" | "pick_list.updated" | "portal.updated" | "quote.updated" | "scan.added" | "staff.updated" | "vehicle.updated";
        /** @enum {string} */
        UnapprovedQuoteStatus: "draft" | "sent" | "lost";
        UncountedScan: {
            /** Format: uuid */
            asset_id: string | null;
            /** @description The event at which the asset is recorded. */
            current_event_name: string | null;
            /** Format: uuid */
            item_id: string;
            reason: components["schemas"]["OperationOutcome"] | null;
            replaced_asset: components["schemas"]["ReplacedAsset"] | null;
            /** @description An overlapping event that has the asset on its pick list. */
            reserving_event_name: string | null;
            /** @description What can be done about it, the best fit first. */
            resolutions: components["schemas"]["ScanResolution"][];
            source: components["schemas"]["ScanSource"];
            tag_value: string;
        };
        UndoBatchInput: {
            device_id: components["schemas"]["DeviceId"];
            undos: components["schemas"]["UndoInput"][];
        };
        /** @description Identifies the scan as its `ScanInput` did, by `asset_id` or else by `tag_value`. */
        UndoInput: {
            /** Format: uuid */
            asset_id?: string | null;
            at: components["schemas"]["Timestamp"];
            /** Format: uuid */
            id: string;
            tag_value?: components["schemas"]["TagValue"] | null;
        };
        UploadedPhoto: {
            url: components["schemas"]["PhotoUrl"];
        };
        User: {
            email: string;
            /** Format: uuid */
            id: string;
            name: string;
        };
        UtilisationReport: {
            /** @description The mean over the models. `null` without models. */
            average_percent: string | null;
            /** @description Those of them that no event booked in the period. */
            idle_model_count: number;
            /** @description The models that have units. */
            model_count: number;
            /** @description The first 50 models in the requested order. */
            models: components["schemas"]["ModelUtilisation"][];
        };
        Vehicle: {
            active: boolean;
            /** Format: int32 */
            capacity_kg: number;
            /** Format: uuid */
            id: string;
            model: string;
            plate: string;
            /** Format: int64 */
            revision: number;
        };
        VehicleCapacityKg: number;
        VehicleInput: {
            /** @description Defaults to `true`. */
            active?: boolean | null;
            capacity_kg: components["schemas"]["VehicleCapacityKg"];
            model?: components["schemas"]["ShortText"];
            /** @description Unique in the company, ignoring case. */
            plate: components["schemas"]["VehiclePlate"];
        };
        VehiclePlate: string;
        Watts: number;
        /**
         * @description Kilograms as a decimal string.
         * @example 21.5
         */
        Weight: string;
        /** @description The response to a write that returns no record. */
        WriteResult: {
            /** Format: int64 */
            revision: number;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    get_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    update_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeleteAccountInput"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    change_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangePasswordInput"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_assets: {
        parameters: {
            query?: {
                cursor?: components["schemas"]["Cursor"];
                descending?: boolean;
                /** @description Includes subfolders. */
                folder_id?: string;
                limit?: components["schemas"]["PageSize"];
                model_id?: string;
                /** @description Matches any part of the name, code, model or serial. */
                search?: components["schemas"]["ShortText"];
                /** @description Defaults to `code`, which also breaks ties. */
                sort?: "code" | "name" | "status";
                status?: components["schemas"]["AssetStatus"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Asset"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_asset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssetInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Asset"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_asset: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Asset"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    update_asset: {
        parameters: {
            query: {
                /** @description The record's `revision` when it was loaded. The update answers 409 if it has changed since. */
                expected_revision: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssetInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Asset"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    delete_asset: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_case_contents: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Asset"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_asset_history: {
        parameters: {
            query?: {
                cursor?: components["schemas"]["Cursor"];
                limit?: components["schemas"]["PageSize"];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_AssetHistoryEntry"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    set_asset_nfc_tag: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NfcTagInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Asset"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    pack_assets: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CaseContentsInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CaseChange"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    set_asset_rfid_tag: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RfidTagInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Asset"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    unpack_assets: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CaseContentsInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CaseChange"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_asset_batch: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssetBatchInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssetBatch"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    preview_asset_batch: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssetBatchSequence"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssetBatchPreview"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_asset_changes: {
        parameters: {
            query?: {
                /** @description Takes precedence over `since_revision`. */
                cursor?: components["schemas"]["Cursor"];
                limit?: components["schemas"]["PageSize"];
                /** @description The `revision` of the last page of the previous catch-up. Omit it to load every asset. */
                since_revision?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssetChangePage"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    count_assets: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssetCounts"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    move_assets_to_folder: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FolderMoveInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    look_up_asset: {
        parameters: {
            query: {
                /** @description A label link, code, EPC or NFC UID. */
                tag_value: components["schemas"]["ShortText"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Asset"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    move_assets: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MoveBatchInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OperationResults"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    request_password_reset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ForgotPasswordInput"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    sign_in: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Login"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenInput"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    refresh_access_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessToken"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    reset_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResetPasswordInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Login"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    sign_up: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Login"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_availability: {
        parameters: {
            query: {
                end_at: components["schemas"]["Timestamp"];
                /** @description The event that is being edited, which does not compete with itself. */
                exclude_event_id?: string;
                start_at: components["schemas"]["Timestamp"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ModelAvailability"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_availability_by_dates: {
        parameters: {
            query: {
                end_date: components["schemas"]["CalendarDate"];
                /** @description The event that is being edited, which does not compete with itself. */
                exclude_event_id?: string;
                start_date: components["schemas"]["CalendarDate"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ModelAvailability"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_checks: {
        parameters: {
            query?: {
                /** @description Requires the `sort` and `descending` of the request that returned it. */
                cursor?: components["schemas"]["Cursor"];
                /** @description Defaults to `false` when `sort` is present. */
                descending?: boolean;
                event_id?: string;
                /** @description `false` lists the finished and the cancelled checks. */
                is_open?: boolean;
                kind?: "dispatch" | "return" | "inventory";
                limit?: components["schemas"]["PageSize"];
                sort?: "started_at" | "subject" | "kind";
                status?: "open" | "finished" | "cancelled";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Check"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    start_check: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CheckStartInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckDetail"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_check: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckDetail"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    add_check_bulk_counts: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BulkCountBatchInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OperationResults"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    cancel_check: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckDetail"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_check_changes: {
        parameters: {
            query?: {
                /** @description The `revision` of the last complete load. Omit it to load everything. */
                after_revision?: number;
                cursor?: components["schemas"]["Cursor"];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckChanges"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    add_check_damage_reports: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DamageBatchInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OperationResults"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    finish_check: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckDetail"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    mark_missing_as_lost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LossInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LossResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    report_check_presence: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PresenceInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_CheckParticipant"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_check_report: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckReport"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_check_report_items: {
        parameters: {
            query?: {
                cursor?: components["schemas"]["Cursor"];
                limit?: components["schemas"]["PageSize"];
                /** @description Defaults to every section but `checked`. */
                section?: components["schemas"]["CheckReportSection"];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_CheckReportItem"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_uncounted_scans: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_UncountedScan"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    resolve_scans: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResolutionBatchInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ResolutionResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    add_check_scans: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScanBatchInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OperationResults"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    undo_check_scans: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UndoBatchInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OperationResults"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_clients: {
        parameters: {
            query?: {
                active?: boolean;
                city?: components["schemas"]["ShortText"];
                /** @description Requires the `sort` and `descending` of the request that returned it. */
                cursor?: components["schemas"]["Cursor"];
                /** @description Defaults to `false` when `sort` is present. */
                descending?: boolean;
                kind?: components["schemas"]["ClientKind"];
                limit?: components["schemas"]["PageSize"];
                /** @description Matches any part of the name, tax ID, email, phone or city. */
                search?: components["schemas"]["ShortText"];
                sort?: "name" | "city" | "email" | "kind";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Client"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_client: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClientInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Client"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_client: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Client"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    update_client: {
        parameters: {
            query: {
                /** @description The record's `revision` when it was loaded. The update answers 409 if it has changed since. */
                expected_revision: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClientInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Client"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    delete_client: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_client_cities: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_ClientCity"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_companies: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Company"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_company: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompanyInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_invites: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Invite"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_invite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IssuedInvite"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    revoke_invite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                invite_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    resend_invite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                invite_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IssuedInvite"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_company_settings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanySettings"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    update_company_settings: {
        parameters: {
            query: {
                /** @description The record's `revision` when it was loaded. The update answers 409 if it has changed since. */
                expected_revision: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompanySettingsInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanySettings"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_events: {
        parameters: {
            query?: {
                client_id?: string;
                /** @description Requires the `sort` and `descending` of the request that returned it. */
                cursor?: components["schemas"]["Cursor"];
                /** @description Defaults to `false` when `sort` is present. */
                descending?: boolean;
                /** @description Keeps the events that ended at or before this instant. */
                ended_by?: components["schemas"]["Timestamp"];
                /** @description Keeps the events that end after this instant. */
                from?: components["schemas"]["Timestamp"];
                limit?: components["schemas"]["PageSize"];
                /** @description Whether the event is neither closed nor cancelled. */
                open?: boolean;
                /** @description Whether the event has ended with gear still out. */
                overdue?: boolean;
                /** @description Matches any part of the name, venue or client name. */
                search?: components["schemas"]["ShortText"];
                sort?: "start_at" | "name" | "client" | "venue" | "status";
                status?: components["schemas"]["EventStatus"];
                /** @description Keeps the events that start before this instant. */
                to?: components["schemas"]["Timestamp"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Event"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_event: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EventInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_event: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    update_event: {
        parameters: {
            query: {
                /** @description The record's `revision` when it was loaded. The update answers 409 if it has changed since. */
                expected_revision: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EventInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    delete_event: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    cancel_event: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    close_event: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_event_crew: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventCrew"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_pick_items: {
        parameters: {
            query?: {
                cursor?: components["schemas"]["Cursor"];
                limit?: components["schemas"]["PageSize"];
                model_id?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_PickItem"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    add_pick_items: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PickItemsInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PickAddition"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    remove_pick_items: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PickRemovalInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PickRemoval"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_pick_list: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PickList"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    add_pick_items_by_model: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PickModelsInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PickFill"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    assign_staff_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                staff_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventCrew"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    unassign_staff_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                staff_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventCrew"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    assign_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                vehicle_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventCrew"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    unassign_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                vehicle_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventCrew"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    export_dataset: {
        parameters: {
            query: {
                /** @description The last day, included. */
                end_date?: components["schemas"]["CalendarDate"];
                format: "csv" | "xlsx";
                /** @description The first day of history, of quotes by start date, or of finance by due date. */
                start_date?: components["schemas"]["CalendarDate"];
            };
            header?: never;
            path: {
                dataset: "assets" | "history" | "clients" | "quotes" | "quote_lines" | "finance" | "asset_template" | "client_template";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_finance_entries: {
        parameters: {
            query?: {
                /** @description Requires the `sort` and `descending` of the request that returned it. */
                cursor?: components["schemas"]["Cursor"];
                /** @description Defaults to `false` when `sort` is present. */
                descending?: boolean;
                event_id?: string;
                kind?: components["schemas"]["FinanceEntryKind"];
                limit?: components["schemas"]["PageSize"];
                overdue?: boolean;
                paid?: boolean;
                /** @description Matches any part of the description or of the event's name. */
                search?: components["schemas"]["ShortText"];
                sort?: "due_date" | "description" | "event" | "kind" | "status" | "amount";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_FinanceEntry"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_finance_entry: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FinanceEntryInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FinanceEntry"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_finance_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FinanceEntry"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    update_finance_entry: {
        parameters: {
            query: {
                /** @description The record's `revision` when it was loaded. The update answers 409 if it has changed since. */
                expected_revision: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FinanceEntryInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FinanceEntry"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    delete_finance_entry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    set_finance_entry_payment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FinancePaymentInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FinanceEntry"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_finance_summary: {
        parameters: {
            query?: {
                event_id?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FinanceSummary"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_folders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Folder"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_folder: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FolderInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Folder"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    update_folder: {
        parameters: {
            query: {
                /** @description The record's `revision` when it was loaded. The update answers 409 if it has changed since. */
                expected_revision: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FolderInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Folder"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    delete_folder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_import_progress: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportProgress"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    import_assets: {
        parameters: {
            query?: {
                /** @description Decides numbers such as `1.250`. Defaults to what the file's other numbers show. */
                decimal_separator?: "point" | "comma";
                /** @description An id that the caller makes, to follow the import at `GET /imports/{id}`. */
                import_id?: string;
                /**
                 * @description The `ImportField` of each column in order, separated by commas and empty for a column that
                 *     is not imported, as in `code,,name`. Defaults to the suggested mapping.
                 */
                mapping?: string;
                /** @description The name of a workbook's sheet. Defaults to the one with the most recognised headers. */
                sheet?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    preview_asset_import: {
        parameters: {
            query?: {
                /** @description Decides numbers such as `1.250`. Defaults to what the file's other numbers show. */
                decimal_separator?: "point" | "comma";
                /** @description An id that the caller makes, to follow the import at `GET /imports/{id}`. */
                import_id?: string;
                /**
                 * @description The `ImportField` of each column in order, separated by commas and empty for a column that
                 *     is not imported, as in `code,,name`. Defaults to the suggested mapping.
                 */
                mapping?: string;
                /** @description The name of a workbook's sheet. Defaults to the one with the most recognised headers. */
                sheet?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview_ImportedAssetRow"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    import_clients: {
        parameters: {
            query?: {
                /** @description Decides numbers such as `1.250`. Defaults to what the file's other numbers show. */
                decimal_separator?: "point" | "comma";
                /** @description An id that the caller makes, to follow the import at `GET /imports/{id}`. */
                import_id?: string;
                /**
                 * @description The `ImportField` of each column in order, separated by commas and empty for a column that
                 *     is not imported, as in `code,,name`. Defaults to the suggested mapping.
                 */
                mapping?: string;
                /** @description The name of a workbook's sheet. Defaults to the one with the most recognised headers. */
                sheet?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    preview_client_import: {
        parameters: {
            query?: {
                /** @description Decides numbers such as `1.250`. Defaults to what the file's other numbers show. */
                decimal_separator?: "point" | "comma";
                /** @description An id that the caller makes, to follow the import at `GET /imports/{id}`. */
                import_id?: string;
                /**
                 * @description The `ImportField` of each column in order, separated by commas and empty for a column that
                 *     is not imported, as in `code,,name`. Defaults to the suggested mapping.
                 */
                mapping?: string;
                /** @description The name of a workbook's sheet. Defaults to the one with the most recognised headers. */
                sheet?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview_ImportedClientRow"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    accept_invite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteCodeInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    preview_invite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteCodeInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitePreview"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    upload_photo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["PhotoUpload"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedPhoto"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_photo: {
        parameters: {
            query?: {
                /** @description Defaults to `full`. */
                size?: "thumbnail" | "full";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_members: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_CompanyMember"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    update_member: {
        parameters: {
            query: {
                /** @description The record's `revision` when it was loaded. The update answers 409 if it has changed since. */
                expected_revision: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompanyMemberInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyMember"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_models: {
        parameters: {
            query?: {
                active?: boolean;
                /** @description Requires the `sort` and `descending` of the request that returned it. */
                cursor?: components["schemas"]["Cursor"];
                /** @description Defaults to `false` when `sort` is present. */
                descending?: boolean;
                /** @description `true` for models counted by quantity, `false` for those with tagged assets. */
                is_bulk?: boolean;
                limit?: components["schemas"]["PageSize"];
                /** @description Matches any part of the name. */
                search?: components["schemas"]["ShortText"];
                sort?: "name" | "tracking" | "total_count" | "warehouse_count" | "event_count" | "day_rate";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Model"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_model: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ModelInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Model"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_model: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Model"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    update_model: {
        parameters: {
            query: {
                /** @description The record's `revision` when it was loaded. The update answers 409 if it has changed since. */
                expected_revision: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ModelInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Model"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    delete_model: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_daily_availability: {
        parameters: {
            query: {
                day_count: number;
                start_date: components["schemas"]["CalendarDate"];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DailyAvailability"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    add_portal_reads: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": Record<string, never>;
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PortalReadResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_portals: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Portal"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_portal: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PortalInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PortalCredential"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_portal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Portal"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    update_portal: {
        parameters: {
            query: {
                /** @description The record's `revision` when it was loaded. The update answers 409 if it has changed since. */
                expected_revision: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PortalInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Portal"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    delete_portal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    attach_portal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PortalAttachmentInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Portal"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    replace_portal_credential: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PortalCredential"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    revoke_portal_credential: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Portal"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    detach_portal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Portal"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_quotes: {
        parameters: {
            query?: {
                client_id?: string;
                /** @description Requires the `sort` and `descending` of the request that returned it. */
                cursor?: components["schemas"]["Cursor"];
                /** @description Defaults to `false` when `sort` is present. */
                descending?: boolean;
                limit?: components["schemas"]["PageSize"];
                /** @description Matches any part of the number, name, venue or client's name. */
                search?: components["schemas"]["ShortText"];
                sort?: "number" | "client" | "name" | "start_date" | "status" | "total";
                status?: components["schemas"]["QuoteStatus"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_QuoteSummary"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_quote: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuoteInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Quote"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_quote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Quote"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    update_quote: {
        parameters: {
            query: {
                /** @description The record's `revision` when it was loaded. The update answers 409 if it has changed since. */
                expected_revision: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuoteInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Quote"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    delete_quote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    approve_quote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    duplicate_quote: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Quote"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_quote_receivable: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FinanceEntry"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    set_quote_status: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuoteStatusInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Quote"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_loss_report: {
        parameters: {
            query: {
                /** @description Included. */
                end_date: components["schemas"]["CalendarDate"];
                start_date: components["schemas"]["CalendarDate"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LossReport"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_revenue_report: {
        parameters: {
            query: {
                /** @description Included. */
                end_date: components["schemas"]["CalendarDate"];
                start_date: components["schemas"]["CalendarDate"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RevenueReport"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_utilisation_report: {
        parameters: {
            query: {
                /** @description Included. */
                end_date: components["schemas"]["CalendarDate"];
                order?: "most_used" | "least_used";
                start_date: components["schemas"]["CalendarDate"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UtilisationReport"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    search_records: {
        parameters: {
            query: {
                /** @description Ignores case and accents. An asset is also found by its whole EPC, NFC UID or label link. */
                search: components["schemas"]["ShortText"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SearchResults"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_staff: {
        parameters: {
            query?: {
                active?: boolean;
                /** @description Requires the `sort` and `descending` of the request that returned it. */
                cursor?: components["schemas"]["Cursor"];
                /** @description Defaults to `false` when `sort` is present. */
                descending?: boolean;
                limit?: components["schemas"]["PageSize"];
                /** @description Matches any part of the name, role or phone. */
                search?: components["schemas"]["ShortText"];
                sort?: "name" | "role" | "status";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_StaffMember"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_staff_member: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffMemberInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMember"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_staff_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMember"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    update_staff_member: {
        parameters: {
            query: {
                /** @description The record's `revision` when it was loaded. The update answers 409 if it has changed since. */
                expected_revision: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffMemberInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMember"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    delete_staff_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_sync_pick_list: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                event_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncPickList"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_sync_state: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncState"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    list_vehicles: {
        parameters: {
            query?: {
                active?: boolean;
                /** @description Requires the `sort` and `descending` of the request that returned it. */
                cursor?: components["schemas"]["Cursor"];
                /** @description Defaults to `false` when `sort` is present. */
                descending?: boolean;
                limit?: components["schemas"]["PageSize"];
                /** @description Matches any part of the plate or model. */
                search?: components["schemas"]["ShortText"];
                sort?: "plate" | "model" | "capacity_kg" | "status";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Page_Vehicle"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    create_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VehicleInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    get_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    update_vehicle: {
        parameters: {
            query: {
                /** @description The record's `revision` when it was loaded. The update answers 409 if it has changed since. */
                expected_revision: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VehicleInput"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vehicle"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
    delete_vehicle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WriteResult"];
                };
            };
            /** @description The request was rejected or failed. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Problem"];
                };
            };
        };
    };
}
