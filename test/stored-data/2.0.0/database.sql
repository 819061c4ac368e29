CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.claims (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    phone text NOT NULL,
    device_name text,
    pin text NOT NULL,
    is_approved boolean DEFAULT false NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.conflicts (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    lost jsonb NOT NULL,
    resolved boolean NOT NULL,
    lost_fields text[],
    cause text
);
CREATE TABLE public.contacts (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    name text NOT NULL,
    phone text,
    type text NOT NULL,
    collection_date date,
    archived boolean NOT NULL,
    edit_log jsonb,
    price_list text,
    own_prices jsonb,
    credit_limit_paisa bigint,
    cleared_date jsonb,
    CONSTRAINT contact_type CHECK ((type = ANY (ARRAY['customer'::text, 'supplier'::text, 'personal'::text])))
);
CREATE TABLE public.deleted_accounts (
    user_id_hash text NOT NULL
);
CREATE TABLE public.devices (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    last_seq bigint NOT NULL
);
CREATE TABLE public.document_items (
    owner_id uuid NOT NULL,
    parent_id uuid NOT NULL,
    "position" integer NOT NULL,
    product_id uuid,
    name text,
    unit text,
    factor bigint,
    qty bigint,
    free_qty bigint,
    unit_price_paisa bigint,
    total_paisa bigint,
    unit_cost_paisa bigint,
    partner_item text,
    counted_at bigint,
    item_index integer,
    reason text,
    free_unit text,
    free_per_unit bigint,
    expires_on date,
    expiry_shares jsonb,
    shelf_life_days integer,
    factor_per bigint,
    replaces_date text
);
CREATE TABLE public.documents (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    kind text NOT NULL,
    date date NOT NULL,
    occurred_at bigint NOT NULL,
    note text,
    deleted boolean NOT NULL,
    contact_id uuid,
    reference text,
    corrects_id uuid,
    ledger_paisa bigint,
    link_id uuid,
    link_state text,
    recorded_by text,
    reversed_by_id uuid,
    has_own_lines boolean,
    direction text,
    amount_paisa bigint,
    mode text,
    source text,
    photo_id uuid,
    category text,
    reason text,
    receipt_no text,
    discount_paisa bigint,
    total_paisa bigint,
    paid_paisa bigint,
    delivered_at bigint,
    fee_paisa bigint,
    mobile_paisa bigint,
    corrected_by_id uuid,
    posted_paisa bigint,
    before jsonb,
    after jsonb,
    counted_ids uuid[],
    merged_into_id uuid,
    pays_for_id uuid,
    order_id uuid,
    known_delivery_ids uuid[],
    due_on date,
    is_closed boolean,
    promised_in_link_id uuid,
    CONSTRAINT bill_amounts CHECK ((LEAST(total_paisa, paid_paisa, discount_paisa) >= 0)),
    CONSTRAINT entry_has_contact CHECK (((ledger_paisa IS NULL) OR (contact_id IS NOT NULL))),
    CONSTRAINT link_state CHECK ((link_state = ANY (ARRAY['ordered'::text, 'waiting'::text, 'accepted'::text, 'frozen'::text]))),
    CONSTRAINT linked_as_a_whole CHECK (((link_id IS NULL) = (link_state IS NULL)))
);
CREATE TABLE public.group_deliveries (
    group_id uuid NOT NULL,
    user_id uuid NOT NULL,
    type text NOT NULL,
    record_id uuid NOT NULL,
    version bigint NOT NULL
);
CREATE TABLE public.group_edits (
    group_id uuid NOT NULL,
    id uuid NOT NULL
);
CREATE TABLE public.group_expenses (
    id uuid NOT NULL,
    group_id uuid NOT NULL,
    kind text NOT NULL,
    payer_member_id uuid NOT NULL,
    amount_paisa bigint NOT NULL,
    split text NOT NULL,
    date date NOT NULL,
    note text,
    deleted boolean NOT NULL,
    lost_copy_of uuid,
    device_id uuid NOT NULL,
    updated_at bigint NOT NULL,
    is_lost_deletion boolean,
    CONSTRAINT expense_amount CHECK ((amount_paisa > 0)),
    CONSTRAINT expense_kind CHECK ((kind = ANY (ARRAY['expense'::text, 'settlement'::text]))),
    CONSTRAINT expense_split CHECK ((split = ANY (ARRAY['equal'::text, 'custom'::text])))
);
CREATE TABLE public.group_members (
    id uuid NOT NULL,
    group_id uuid NOT NULL,
    name text NOT NULL,
    status text NOT NULL,
    phone text,
    removed boolean DEFAULT false NOT NULL,
    updated_at bigint NOT NULL,
    CONSTRAINT member_status CHECK ((status = ANY (ARRAY['named'::text, 'invited'::text, 'joined'::text])))
);
CREATE TABLE public.group_memberships (
    id uuid NOT NULL,
    group_id uuid NOT NULL,
    member_id uuid NOT NULL,
    status text NOT NULL,
    group_name text NOT NULL,
    inviter_id uuid,
    user_id uuid,
    version bigint NOT NULL,
    updated_at bigint NOT NULL,
    CONSTRAINT membership_status CHECK ((status = ANY (ARRAY['invited'::text, 'joined'::text, 'ended'::text])))
);
CREATE TABLE public.group_shares (
    expense_id uuid NOT NULL,
    member_id uuid NOT NULL,
    amount_paisa bigint NOT NULL,
    CONSTRAINT share_amount CHECK ((amount_paisa >= 0))
);
CREATE TABLE public.groups (
    id uuid NOT NULL,
    name text NOT NULL,
    created_by uuid NOT NULL,
    updated_at bigint NOT NULL
);
CREATE TABLE public.links (
    id uuid NOT NULL,
    status text NOT NULL,
    is_start_agreed boolean NOT NULL,
    inviter_id uuid,
    inviter_contact_id uuid NOT NULL,
    inviter_version bigint,
    invitee_phone text,
    invitee_id uuid,
    invitee_contact_id uuid,
    invitee_version bigint,
    declined_at bigint,
    updated_at bigint NOT NULL,
    inviter_phone text,
    CONSTRAINT link_status CHECK ((status = ANY (ARRAY['invited'::text, 'active'::text, 'declined'::text, 'withdrawn'::text, 'ended'::text])))
);
CREATE TABLE public.mappings (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    contact_id uuid NOT NULL,
    partner_item text NOT NULL,
    partner_name text NOT NULL,
    partner_unit text NOT NULL,
    product_id uuid NOT NULL,
    factor bigint NOT NULL,
    factor_per bigint,
    cleared boolean,
    CONSTRAINT mapping_factor CHECK ((factor > 0))
);
CREATE TABLE public.marks (
    owner_id uuid NOT NULL,
    version bigint NOT NULL,
    at bigint NOT NULL
);
CREATE TABLE public.photos (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    jpeg bytea NOT NULL,
    size integer
);
CREATE TABLE public.product_packs (
    owner_id uuid NOT NULL,
    parent_id uuid NOT NULL,
    "position" integer NOT NULL,
    name text NOT NULL,
    factor bigint NOT NULL,
    price_paisa bigint NOT NULL,
    wholesale_price_paisa bigint,
    barcodes text[] NOT NULL,
    CONSTRAINT pack_factor CHECK ((factor > 0))
);
CREATE TABLE public.products (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    name text NOT NULL,
    unit text NOT NULL,
    sale_price_paisa bigint NOT NULL,
    wholesale_price_paisa bigint,
    low_stock_at bigint,
    category text,
    sku text,
    photo_id uuid,
    barcodes text[] NOT NULL,
    published boolean NOT NULL,
    archived boolean NOT NULL,
    former_names text[],
    removed boolean,
    edit_log jsonb,
    low_stock_off boolean,
    has_expiry boolean,
    shelf_life_days integer,
    CONSTRAINT product_price CHECK ((sale_price_paisa >= 0))
);
CREATE TABLE public.profiles (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    name text NOT NULL,
    business_name text,
    language text NOT NULL,
    catalog_published boolean NOT NULL,
    edit_log jsonb,
    address text,
    shop_phone text,
    CONSTRAINT one_profile CHECK ((id = owner_id))
);
CREATE TABLE public.proposal_events (
    proposal_id uuid NOT NULL,
    "position" integer NOT NULL,
    action text NOT NULL,
    by text NOT NULL,
    at bigint NOT NULL,
    note text,
    terms jsonb,
    is_accepting boolean,
    due_on date
);
CREATE TABLE public.proposals (
    id uuid NOT NULL,
    link_id uuid NOT NULL,
    kind text NOT NULL,
    status text NOT NULL,
    revision integer NOT NULL,
    total_paisa bigint NOT NULL,
    terms jsonb NOT NULL,
    author_id uuid,
    author_contact_id uuid NOT NULL,
    author_version bigint NOT NULL,
    receiver_id uuid,
    receiver_contact_id uuid NOT NULL,
    receiver_version bigint NOT NULL,
    updated_at bigint NOT NULL,
    duplicates jsonb,
    acceptance jsonb,
    CONSTRAINT proposal_revision CHECK ((revision > 0)),
    CONSTRAINT proposal_status CHECK ((status = ANY (ARRAY['sent'::text, 'changeRequested'::text, 'accepted'::text, 'promised'::text, 'rejected'::text, 'cancelled'::text])))
);
CREATE TABLE public.rate_limits (
    key text NOT NULL,
    used integer NOT NULL,
    resets_at bigint NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    created_at bigint NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    device_name text,
    last_used_at bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.sign_in_codes (
    phone text NOT NULL,
    code_hash text,
    expires_at bigint NOT NULL,
    wrong_count integer DEFAULT 0 NOT NULL,
    locked_until bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.statement_links (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    token text NOT NULL,
    contact_id uuid,
    document_id uuid,
    created_at bigint NOT NULL,
    revoked boolean NOT NULL,
    shows_due boolean,
    letterhead jsonb,
    CONSTRAINT link_has_subject CHECK ((COALESCE(document_id, contact_id) IS NOT NULL))
);
CREATE TABLE public.untaken_writes (
    owner_id uuid NOT NULL,
    device_id uuid NOT NULL,
    seq bigint NOT NULL,
    status integer NOT NULL,
    code text,
    message text
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    phone text,
    version bigint DEFAULT 0 NOT NULL,
    last_seat bigint DEFAULT 0 NOT NULL,
    created_at bigint NOT NULL,
    former_phone text,
    proven_at bigint DEFAULT 0 NOT NULL,
    account_version bigint DEFAULT 0 NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'b3096033b516b5ac09a81d69fbed20e5d8a4a93ac3b0a4dbe9dcd14570a27ebc', 1799363115085);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, 'fcb8a9c147e5f51bafeea801379aad51cf783484cabdd0b0e9f95d9ac0c17a1f', 1799375983060);
INSERT INTO drizzle.__drizzle_migrations VALUES (3, '07843359cc03e3a4e5527b578d72e270ae91b6fe8b6fdc97f1d749c1bc3c208f', 1799401788862);
INSERT INTO public.conflicts VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '6dfb8791-e952-496e-8007-1b50d04569cf', 62, NULL, 1799402422726, '{"type": "contact", "record": {"id": "01a2f4bd-bf18-4dca-9d9f-b3ef8017bad3", "name": "Karim Mia", "type": "customer", "archived": false, "ownPrices": [{"itemKey": "01a2f4bd-bf50-4e9e-b434-894b51888642/1000/kg", "pricePaisa": 7000}], "priceList": "wholesale", "updatedAt": 1799402422619, "creditLimitPaisa": 500000}}', false, '{name}', NULL);
INSERT INTO public.contacts VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', 2, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402405656, 'Haji', '+8801700000032', 'supplier', NULL, false, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.contacts VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', 31, 'fdd29e33-cc39-4c28-ac50-7b465e1cb2a5', 1799402415115, 'Rahim', '+8801700000031', 'customer', NULL, false, '{"fieldTimes": {"ownPrices": 1799402415115}}', NULL, '[{"itemKey": "01a2f4bd-bf8b-41fd-8356-9f5a7838d645/1000/sack", "pricePaisa": 330000}]', NULL, NULL);
INSERT INTO public.contacts VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf18-4dca-9d9f-b3ef8017bad3', 61, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402422619, 'করিম ভাই', NULL, 'customer', NULL, false, '{"fieldTimes": {"name": 1799402422619, "ownPrices": 1799402418763, "priceList": 1799402418763, "creditLimitPaisa": 1799402418763}}', 'wholesale', '[{"itemKey": "01a2f4bd-bf50-4e9e-b434-894b51888642/1000/kg", "pricePaisa": 7000}]', 500000, NULL);
INSERT INTO public.devices VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '975f96f2-ada7-4b4d-b505-a041fd9ccf78', 12);
INSERT INTO public.devices VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '40ac48f6-75a5-487a-9335-605171c3c3d0', 1);
INSERT INTO public.devices VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 'a81af789-5237-4edf-bc94-c09171a94e56', 29);
INSERT INTO public.document_items VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf51-455d-ba76-5369f0513a4f', 0, '01a2f4bd-bf50-4e9e-b434-894b51888642', NULL, NULL, NULL, 20000, NULL, NULL, NULL, 6600, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf8c-4f83-b278-7573fde68ac4', 0, '01a2f4bd-bf8b-41fd-8356-9f5a7838d645', NULL, NULL, NULL, 30000, NULL, NULL, NULL, 325000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-ccde-4fbd-882b-4a649e321cce', 0, '01a2f4bd-bf50-4e9e-b434-894b51888642', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-ccde-4fbd-882b-4a649e321cce', 0, '01a2f4bd-bf8b-41fd-8356-9f5a7838d645', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-bf50-4e9e-b434-894b51888642/50000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-e604-4f49-bab7-875ac6805f10', 0, '01a2f4bd-bf8b-41fd-8356-9f5a7838d645', 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-e604-4f49-bab7-875ac6805f10', 0, NULL, 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, '01a2f4bd-bf8b-41fd-8356-9f5a7838d645/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-eacb-40e5-a9d6-2dbb24f3111e', 0, '01a2f4bd-bf8b-41fd-8356-9f5a7838d645', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-eacb-40e5-a9d6-2dbb24f3111e', 0, '01a2f4bd-bf50-4e9e-b434-894b51888642', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-bf8b-41fd-8356-9f5a7838d645/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-f20a-4017-a573-c06bbeed216b', 0, '01a2f4bd-bf7d-4701-960c-7bf3541e53b2', 'পাউরুটি', 'piece', 1000, 10000, NULL, 5000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12', NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-f24d-4941-bf17-738d4a66aef9', 0, '01a2f4bd-bf50-4e9e-b434-894b51888642', 'Rice', 'kg', 1000, 10000, NULL, 7000, 70000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-f24d-4941-bf17-738d4a66aef9', 1, '01a2f4bd-bf7d-4701-960c-7bf3541e53b2', 'পাউরুটি', 'piece', 1000, 4000, NULL, 6000, 24000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-f24f-4fcc-9c3d-fff087d669b6', 0, '01a2f4bd-bf50-4e9e-b434-894b51888642', 'Rice', 'kg', 1000, 25000, NULL, 7000, 175000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-f2ab-4ec8-b042-9b5a3754a68a', 0, '01a2f4bd-bf50-4e9e-b434-894b51888642', 'Rice', 'kg', NULL, 2000, NULL, NULL, 15000, NULL, NULL, NULL, 0, 'returned', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4be-04b8-4b0b-9f34-a56e0b5aa279', 0, '01a2f4bd-bf50-4e9e-b434-894b51888642', 'Rice', 'sack', 50000, 7000, NULL, 330000, 2310000, NULL, '01a2f4bd-bf8b-41fd-8356-9f5a7838d645/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4be-04b8-4b0b-9f34-a56e0b5aa279', 0, '01a2f4bd-bf8b-41fd-8356-9f5a7838d645', 'Rice', 'sack', 1000, 7000, NULL, 330000, 2310000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4be-08a8-42c0-a6c8-a87b553a15b1', 0, '01a2f4bd-bf8b-41fd-8356-9f5a7838d645', 'Rice', 'sack', 1000, 1000, NULL, 330000, 330000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-beea-4796-809d-63d27994b57f', 6, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402405620, 'cashAdjustment', '2027-01-08', 1799402405620, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1000000, 'cash', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf16-4c14-b245-53268fa73733', 7, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402405654, 'cashAdjustment', '2027-01-08', 1799402405654, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 500000, 'mobile', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf51-455d-ba76-5369f0513a4f', 8, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402405713, 'count', '2027-01-08', 1799402405713, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf8c-4f83-b278-7573fde68ac4', 5, 'fdd29e33-cc39-4c28-ac50-7b465e1cb2a5', 1799402405773, 'count', '2027-01-08', 1799402405772, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-d282-4b87-ac41-251d5825aad6', 14, NULL, 1799402411690, 'entry', '2027-01-08', 1799402410626, NULL, true, '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', NULL, NULL, NULL, '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'waiting', 'me', NULL, NULL, 'got', 200000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-ccde-4fbd-882b-4a649e321cce', 21, NULL, 1799402412577, 'purchase', '2027-01-08', 1799402409182, NULL, false, '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', NULL, NULL, -480000, '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'accepted', 'me', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-d7f6-4654-99b1-4cbfe92cffb3', -480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-ccde-4fbd-882b-4a649e321cce', 19, NULL, 1799402412577, 'sale', '2027-01-08', 1799402409182, NULL, false, '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', NULL, NULL, 480000, '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-d7f6-4654-99b1-4cbfe92cffb3', 480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-d7f6-4654-99b1-4cbfe92cffb3', 22, NULL, 1799402412577, 'correction', '2027-01-08', 1799402412044, NULL, false, '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', NULL, '01a2f4bd-ccde-4fbd-882b-4a649e321cce', 20000, '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'accepted', 'me', NULL, NULL, 'gave', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-ccde-4fbd-882b-4a649e321cce", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-bf50-4e9e-b434-894b51888642", "totalPaisa": 680000, "unitPricePaisa": 340000}], "linkId": "01a2f4bd-bf9f-41bf-a385-19e262688a12", "deleted": false, "contactId": "01a2f4bd-bf17-4fe2-8765-69353fe7d1b9", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402409908, "occurredAt": 1799402409182, "recordedBy": "me", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-ccde-4fbd-882b-4a649e321cce", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-bf50-4e9e-b434-894b51888642", "totalPaisa": 660000, "unitPricePaisa": 330000}], "linkId": "01a2f4bd-bf9f-41bf-a385-19e262688a12", "deleted": false, "contactId": "01a2f4bd-bf17-4fe2-8765-69353fe7d1b9", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402409908, "occurredAt": 1799402409182, "recordedBy": "me", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-d7f6-4654-99b1-4cbfe92cffb3', 20, NULL, 1799402412577, 'correction', '2027-01-08', 1799402412044, NULL, false, '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', NULL, '01a2f4bd-ccde-4fbd-882b-4a649e321cce', -20000, '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'accepted', 'partner', NULL, NULL, 'got', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-ccde-4fbd-882b-4a649e321cce", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-bf8b-41fd-8356-9f5a7838d645", "totalPaisa": 680000, "partnerItem": "01a2f4bd-bf50-4e9e-b434-894b51888642/50000/sack", "unitPricePaisa": 340000}], "linkId": "01a2f4bd-bf9f-41bf-a385-19e262688a12", "deleted": false, "contactId": "01a2f4bd-bf18-4a85-aa95-fd57c382fe9b", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402411690, "occurredAt": 1799402409182, "recordedBy": "partner", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-ccde-4fbd-882b-4a649e321cce", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-bf8b-41fd-8356-9f5a7838d645", "totalPaisa": 660000, "partnerItem": "01a2f4bd-bf50-4e9e-b434-894b51888642/50000/sack", "unitPricePaisa": 330000}], "linkId": "01a2f4bd-bf9f-41bf-a385-19e262688a12", "deleted": false, "contactId": "01a2f4bd-bf18-4a85-aa95-fd57c382fe9b", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402411690, "occurredAt": 1799402409182, "recordedBy": "partner", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-dd0c-4286-aec9-45d8acfa3cdf', 26, NULL, 1799402414401, 'entry', '2027-01-08', 1799402413324, NULL, false, '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', NULL, NULL, -50000, '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'accepted', 'me', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-dd0c-4286-aec9-45d8acfa3cdf', 28, NULL, 1799402414401, 'entry', '2027-01-08', 1799402413324, NULL, false, '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', NULL, NULL, 50000, '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'accepted', 'partner', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-dd09-4b73-8c47-1a6facf05e0a', 31, NULL, 1799402415021, 'entry', '2027-01-08', 1799402413322, NULL, false, '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', NULL, NULL, 50000, '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'accepted', 'me', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-dd09-4b73-8c47-1a6facf05e0a', 29, NULL, 1799402415021, 'entry', '2027-01-08', 1799402413322, NULL, false, '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', NULL, NULL, -50000, '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'accepted', 'partner', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-e604-4f49-bab7-875ac6805f10', 35, NULL, 1799402416545, 'saleOrder', '2027-01-08', 1799402415621, NULL, false, '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-bf9f-41bf-a385-19e262688a12');
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-e604-4f49-bab7-875ac6805f10', 37, NULL, 1799402416545, 'purchaseOrder', '2027-01-08', 1799402415621, NULL, false, '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-bf9f-41bf-a385-19e262688a12');
INSERT INTO public.documents VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-eacb-40e5-a9d6-2dbb24f3111e', 42, NULL, 1799402418051, 'sale', '2027-01-08', 1799402416844, NULL, false, '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', NULL, NULL, 560000, '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'accepted', 'me', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-e604-4f49-bab7-875ac6805f10', '{}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-eacb-40e5-a9d6-2dbb24f3111e', 43, NULL, 1799402418051, 'purchase', '2027-01-08', 1799402416844, NULL, false, '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', NULL, NULL, -560000, '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-e604-4f49-bab7-875ac6805f10', NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-f20a-4017-a573-c06bbeed216b', 46, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402418698, 'purchase', '2027-01-08', 1799402418698, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-3', 0, 50000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-f24d-4941-bf17-738d4a66aef9', 48, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402418765, 'sale', '2027-01-08', 1799402418765, NULL, false, '01a2f4bd-bf18-4dca-9d9f-b3ef8017bad3', NULL, NULL, 44000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-4', 0, 94000, 50000, NULL, NULL, 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-f24f-4fcc-9c3d-fff087d669b6', 49, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402418768, 'saleOrder', '2027-01-08', 1799402418768, NULL, false, '01a2f4bd-bf18-4dca-9d9f-b3ef8017bad3', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-11', NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-f2ab-4ec8-b042-9b5a3754a68a', 51, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402418859, 'saleReturn', '2027-01-08', 1799402418859, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, NULL, NULL, 15000, 15000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-f2df-43ed-9f91-e3f2438ebda0', 52, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402418912, 'transfer', '2027-01-08', 1799402418912, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 100000, 'mobile', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 2000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4be-04b8-4b0b-9f34-a56e0b5aa279', 66, NULL, 1799402424559, 'purchaseOrder', '2027-01-08', 1799402423496, NULL, false, '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-bf9f-41bf-a385-19e262688a12');
INSERT INTO public.documents VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4be-04b8-4b0b-9f34-a56e0b5aa279', 46, NULL, 1799402424559, 'saleOrder', '2027-01-08', 1799402423496, NULL, false, '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-bf9f-41bf-a385-19e262688a12');
INSERT INTO public.documents VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4be-08a8-42c0-a6c8-a87b553a15b1', 48, NULL, 1799402424796, 'sale', '2027-01-08', 1799402424489, NULL, false, '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', NULL, NULL, NULL, '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'waiting', 'me', NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, 'A-3', 0, 330000, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-e604-4f49-bab7-875ac6805f10', '{01a2f4bd-eacb-40e5-a9d6-2dbb24f3111e}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4be-0bbb-43b6-bb18-490324ff9646', 69, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402425276, 'entry', '2027-01-08', 1799402425276, NULL, false, '01a2f4bd-bf18-4dca-9d9f-b3ef8017bad3', NULL, NULL, -10000, NULL, NULL, NULL, NULL, NULL, 'got', 10000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-f2e1-42b8-a074-b8dd2e60af16', '24f176d1-7218-48d5-839a-7b210d43349e', 'groupMember', '01a2f4bd-f2e3-43d4-80ec-258d3bd984ea', 55);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-f2e1-42b8-a074-b8dd2e60af16', '24f176d1-7218-48d5-839a-7b210d43349e', 'group', '01a2f4bd-f2e1-42b8-a074-b8dd2e60af16', 56);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-f2e1-42b8-a074-b8dd2e60af16', '24f176d1-7218-48d5-839a-7b210d43349e', 'groupMember', '01a2f4bd-f2e2-480a-8b05-2a43bcbbd942', 57);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-f2e1-42b8-a074-b8dd2e60af16', '24f176d1-7218-48d5-839a-7b210d43349e', 'groupExpense', '01a2f4bd-f33f-4192-9937-f43316fc9637', 59);
INSERT INTO public.group_edits VALUES ('01a2f4bd-f2e1-42b8-a074-b8dd2e60af16', '01a2f4bd-f341-414a-b409-5457f584b876');
INSERT INTO public.group_expenses VALUES ('01a2f4bd-f33f-4192-9937-f43316fc9637', '01a2f4bd-f2e1-42b8-a074-b8dd2e60af16', 'expense', '01a2f4bd-f2e2-480a-8b05-2a43bcbbd942', 30000, 'equal', '2027-01-08', NULL, false, NULL, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402419008, NULL);
INSERT INTO public.group_members VALUES ('01a2f4bd-f2e3-43d4-80ec-258d3bd984ea', '01a2f4bd-f2e1-42b8-a074-b8dd2e60af16', 'Sumon', 'named', NULL, false, 1799402420090);
INSERT INTO public.group_members VALUES ('01a2f4bd-f2e2-480a-8b05-2a43bcbbd942', '01a2f4bd-f2e1-42b8-a074-b8dd2e60af16', 'Rahim', 'joined', '+8801700000031', false, 1799402420090);
INSERT INTO public.group_memberships VALUES ('01a2f4bd-f2e2-480a-8b05-2a43bcbbd942', '01a2f4bd-f2e1-42b8-a074-b8dd2e60af16', '01a2f4bd-f2e2-480a-8b05-2a43bcbbd942', 'joined', 'Mess', NULL, '24f176d1-7218-48d5-839a-7b210d43349e', 53, 1799402420090);
INSERT INTO public.group_shares VALUES ('01a2f4bd-f33f-4192-9937-f43316fc9637', '01a2f4bd-f2e2-480a-8b05-2a43bcbbd942', 15000);
INSERT INTO public.group_shares VALUES ('01a2f4bd-f33f-4192-9937-f43316fc9637', '01a2f4bd-f2e3-43d4-80ec-258d3bd984ea', 15000);
INSERT INTO public.groups VALUES ('01a2f4bd-f2e1-42b8-a074-b8dd2e60af16', 'Mess', '01a2f4bd-f2e2-480a-8b05-2a43bcbbd942', 1799402420090);
INSERT INTO public.links VALUES ('01a2f4bd-bf9f-41bf-a385-19e262688a12', 'active', true, '24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', 11, '+8801700000032', 'be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', 7, NULL, 1799402407973, '+8801700000031');
INSERT INTO public.mappings VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-cfb4-4fde-bdf1-77b518fadef6', 9, NULL, 1799402409908, '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', '01a2f4bd-bf50-4e9e-b434-894b51888642/50000/sack', 'Rice', 'sack', '01a2f4bd-bf8b-41fd-8356-9f5a7838d645', 1000, NULL, NULL);
INSERT INTO public.mappings VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-ef83-47fd-a804-cc0ecac28c67', 42, NULL, 1799402418051, '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', '01a2f4bd-bf8b-41fd-8356-9f5a7838d645/1000/sack', 'Rice', 'sack', '01a2f4bd-bf50-4e9e-b434-894b51888642', 50000, NULL, NULL);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 8, 1799402405926);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 9, 1799402406603);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 1, 1799402406603);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 5, 1799402407503);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 11, 1799402407973);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 7, 1799402407973);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 13, 1799402409372);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 8, 1799402409372);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 15, 1799402409908);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 11, 1799402409908);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 16, 1799402410867);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 13, 1799402410867);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 18, 1799402411690);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 17, 1799402411690);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 20, 1799402412154);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 18, 1799402412154);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 23, 1799402412577);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 21, 1799402412577);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 24, 1799402413367);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 23, 1799402413367);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 26, 1799402413521);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 24, 1799402413521);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 27, 1799402414121);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 25, 1799402414121);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 29, 1799402414401);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 27, 1799402414401);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 30, 1799402414921);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 28, 1799402414921);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 32, 1799402415021);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 30, 1799402415021);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 31, 1799402415186);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 34, 1799402415686);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 32, 1799402415686);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 36, 1799402416274);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 34, 1799402416274);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 38, 1799402416545);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 36, 1799402416545);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 39, 1799402416981);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 38, 1799402416981);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 40, 1799402417591);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 39, 1799402417591);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 44, 1799402418051);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 43, 1799402418051);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 49, 1799402419181);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 50, 1799402419537);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 52, 1799402419876);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 57, 1799402420090);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 59, 1799402420452);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 60, 1799402422279);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 62, 1799402422726);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 64, 1799402423603);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 44, 1799402423603);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 65, 1799402424160);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 45, 1799402424160);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 67, 1799402424559);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 47, 1799402424559);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 68, 1799402424796);
INSERT INTO public.marks VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 49, 1799402424796);
INSERT INTO public.marks VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', 69, 1799402425406);
INSERT INTO public.products VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf50-4e9e-b434-894b51888642', 4, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402405712, 'Rice', 'kg', 7500, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.products VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf7d-4701-960c-7bf3541e53b2', 5, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402405757, 'পাউরুটি', 'piece', 6000, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, true, NULL);
INSERT INTO public.products VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf8b-41fd-8356-9f5a7838d645', 4, 'fdd29e33-cc39-4c28-ac50-7b465e1cb2a5', 1799402405771, 'Rice', 'sack', 340000, NULL, NULL, NULL, NULL, NULL, '{}', true, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.profiles VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '24f176d1-7218-48d5-839a-7b210d43349e', 1, '7791f5e4-61bb-461e-b80f-0bdbc5530f36', 1799402405591, 'Rahim', 'রহিম স্টোর', 'en', false, NULL, 'Mirpur 10', NULL);
INSERT INTO public.profiles VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', 'be6070f8-ec4d-4d82-bfbc-527ada6fc205', 2, 'fdd29e33-cc39-4c28-ac50-7b465e1cb2a5', 1799402405604, 'Haji', NULL, 'en', true, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ccde-4fbd-882b-4a649e321cce', 0, 'send', 'author', 1799402409372, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ccde-4fbd-882b-4a649e321cce', 1, 'accept', 'receiver', 1799402409908, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d282-4b87-ac41-251d5825aad6', 0, 'send', 'author', 1799402410867, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d282-4b87-ac41-251d5825aad6', 1, 'merge', 'receiver', 1799402411690, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d7f6-4654-99b1-4cbfe92cffb3', 0, 'send', 'author', 1799402412154, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d7f6-4654-99b1-4cbfe92cffb3', 1, 'accept', 'receiver', 1799402412577, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-dd0c-4286-aec9-45d8acfa3cdf', 0, 'send', 'author', 1799402413367, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-dd09-4b73-8c47-1a6facf05e0a', 0, 'send', 'author', 1799402413521, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-dd0c-4286-aec9-45d8acfa3cdf', 1, 'accept', 'receiver', 1799402414401, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-dd09-4b73-8c47-1a6facf05e0a', 1, 'accept', 'receiver', 1799402415021, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-e604-4f49-bab7-875ac6805f10', 0, 'send', 'author', 1799402415686, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-e604-4f49-bab7-875ac6805f10', 1, 'promise', 'receiver', 1799402416274, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-e604-4f49-bab7-875ac6805f10', 2, 'promise', 'receiver', 1799402416545, NULL, NULL, NULL, '2027-01-10');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-eacb-40e5-a9d6-2dbb24f3111e', 0, 'send', 'author', 1799402416981, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-eacb-40e5-a9d6-2dbb24f3111e', 1, 'requestChange', 'receiver', 1799402417591, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-bf8b-41fd-8356-9f5a7838d645/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-bf50-4e9e-b434-894b51888642/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-e604-4f49-bab7-875ac6805f10", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402416844, "totalPaisa": 660000, "discountPaisa": 0}', true, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-eacb-40e5-a9d6-2dbb24f3111e', 2, 'revise', 'author', 1799402418051, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 3000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-bf8b-41fd-8356-9f5a7838d645/1000/sack", "baseUnit": "sack", "totalPaisa": 990000, "receiverKey": "01a2f4bd-bf50-4e9e-b434-894b51888642/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-e604-4f49-bab7-875ac6805f10", "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402416844, "totalPaisa": 990000, "discountPaisa": 0}', NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-eacb-40e5-a9d6-2dbb24f3111e', 3, 'agree', 'author', 1799402418051, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4be-04b8-4b0b-9f34-a56e0b5aa279', 0, 'send', 'author', 1799402423603, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4be-04b8-4b0b-9f34-a56e0b5aa279', 1, 'promise', 'receiver', 1799402424559, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4be-08a8-42c0-a6c8-a87b553a15b1', 0, 'send', 'author', 1799402424796, NULL, NULL, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-d282-4b87-ac41-251d5825aad6', '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'entry', 'cancelled', 1, 200000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402410626, "amountPaisa": 200000}', 'be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', 15, '24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', 17, 1799402411690, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-ccde-4fbd-882b-4a649e321cce"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-d7f6-4654-99b1-4cbfe92cffb3', '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'correction', 'accepted', 1, 660000, '{"date": "2027-01-08", "kind": "correction", "after": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-bf50-4e9e-b434-894b51888642/50000/sack", "baseUnit": "kg", "totalPaisa": 660000, "unitPricePaisa": 330000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402409182, "totalPaisa": 660000, "discountPaisa": 0}, "before": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-bf50-4e9e-b434-894b51888642/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402409182, "totalPaisa": 680000, "discountPaisa": 0}, "direction": "gave", "correctsId": "01a2f4bd-ccde-4fbd-882b-4a649e321cce", "occurredAt": 1799402412044, "amountPaisa": 20000}', '24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', 23, 'be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', 21, 1799402412577, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-dd0c-4286-aec9-45d8acfa3cdf', '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402413324, "amountPaisa": 50000}', 'be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', 27, '24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', 29, 1799402414401, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-dd09-4b73-8c47-1a6facf05e0a"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-dd09-4b73-8c47-1a6facf05e0a', '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "gave", "occurredAt": 1799402413322, "amountPaisa": 50000}', '24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', 32, 'be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', 30, 1799402415021, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-dd0c-4286-aec9-45d8acfa3cdf"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-e604-4f49-bab7-875ac6805f10', '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'order', 'promised', 1, 1320000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 4000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-bf8b-41fd-8356-9f5a7838d645/1000/sack", "baseUnit": "sack", "totalPaisa": 1320000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402415621, "totalPaisa": 1320000, "discountPaisa": 0}', '24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', 38, 'be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', 36, 1799402416545, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-eacb-40e5-a9d6-2dbb24f3111e', '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'sale', 'accepted', 2, 660000, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-bf8b-41fd-8356-9f5a7838d645/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-bf50-4e9e-b434-894b51888642/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-e604-4f49-bab7-875ac6805f10", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402416844, "totalPaisa": 660000, "discountPaisa": 0}', 'be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', 43, '24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', 44, 1799402418051, '[{"parts": ["goods", "money"], "state": "suspected", "otherId": "01a2f4bd-ccde-4fbd-882b-4a649e321cce", "isShared": true}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-ccde-4fbd-882b-4a649e321cce', '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'purchase', 'accepted', 1, 680000, '{"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-bf50-4e9e-b434-894b51888642/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402409182, "totalPaisa": 680000, "discountPaisa": 0}', '24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', 65, 'be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', 45, 1799402424160, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-d282-4b87-ac41-251d5825aad6"}, {"parts": [], "state": "separate", "otherId": "01a2f4bd-eacb-40e5-a9d6-2dbb24f3111e"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4be-04b8-4b0b-9f34-a56e0b5aa279', '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'order', 'promised', 1, 2310000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 7000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-bf8b-41fd-8356-9f5a7838d645/1000/sack", "baseUnit": "sack", "totalPaisa": 2310000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-5", "occurredAt": 1799402423496, "totalPaisa": 2310000, "discountPaisa": 0}', '24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', 67, 'be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', 47, 1799402424559, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4be-08a8-42c0-a6c8-a87b553a15b1', '01a2f4bd-bf9f-41bf-a385-19e262688a12', 'sale', 'sent', 1, 330000, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 1000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-bf8b-41fd-8356-9f5a7838d645/1000/sack", "baseUnit": "sack", "totalPaisa": 330000, "receiverKey": "01a2f4bd-bf50-4e9e-b434-894b51888642/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-e604-4f49-bab7-875ac6805f10", "paidPaisa": 0, "receiptNo": "A-3", "occurredAt": 1799402424489, "totalPaisa": 330000, "discountPaisa": 0}', 'be6070f8-ec4d-4d82-bfbc-527ada6fc205', '01a2f4bd-bf18-4a85-aa95-fd57c382fe9b', 49, '24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf17-4fe2-8765-69353fe7d1b9', 68, 1799402424796, NULL, NULL);
INSERT INTO public.rate_limits VALUES ('invitations:24f176d1-7218-48d5-839a-7b210d43349e', 1, 1799488806714);
INSERT INTO public.rate_limits VALUES ('new groups:24f176d1-7218-48d5-839a-7b210d43349e', 1, 1799488820119);
INSERT INTO public.sessions VALUES ('QHL4GE0sUB-nWQKke_OAsuB4wemX7Xm8VakpwcKHiDw', '24f176d1-7218-48d5-839a-7b210d43349e', 1799402404430, '4c968c36-b4b8-4e46-8e57-2b75f618b39b', NULL, 1799402404430);
INSERT INTO public.sessions VALUES ('8lUaNtvp75S3oWgWq7RhNGmna_1y5Jn6sGqIaol0HhM', 'be6070f8-ec4d-4d82-bfbc-527ada6fc205', 1799402404717, '16e5a633-16f8-477a-87e3-a1a1dda7d093', NULL, 1799402404717);
INSERT INTO public.sessions VALUES ('I146fqQIiKgmQuueHhz8AfkI4bOen9oT3TcYClB7hbA', '24f176d1-7218-48d5-839a-7b210d43349e', 1799402421462, '598598ab-7696-4884-8518-dc90fa67a6ff', NULL, 1799402421462);
INSERT INTO public.statement_links VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '01a2f4bd-bf18-4dca-9d9f-5fd3465c8f54', 50, NULL, 1799402419537, 'dWkx163GAPnib13d7QQCki', '01a2f4bd-bf18-4dca-9d9f-b3ef8017bad3', NULL, 1799402419537, false, NULL, NULL);
INSERT INTO public.users VALUES ('be6070f8-ec4d-4d82-bfbc-527ada6fc205', '+8801700000032', 49, 1, 1799402404717, NULL, 1799402404717, 0);
INSERT INTO public.users VALUES ('24f176d1-7218-48d5-839a-7b210d43349e', '+8801700000031', 69, 2, 1799402404430, NULL, 1799402421462, 0);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 3, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.claims
    ADD CONSTRAINT claims_token_hash_user_id_pk PRIMARY KEY (token_hash, user_id);
ALTER TABLE ONLY public.conflicts
    ADD CONSTRAINT conflicts_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.contacts
    ADD CONSTRAINT contacts_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.deleted_accounts
    ADD CONSTRAINT deleted_accounts_pkey PRIMARY KEY (user_id_hash);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.document_items
    ADD CONSTRAINT document_items_owner_id_parent_id_position_pk PRIMARY KEY (owner_id, parent_id, "position");
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.group_deliveries
    ADD CONSTRAINT group_deliveries_group_id_user_id_type_record_id_pk PRIMARY KEY (group_id, user_id, type, record_id);
ALTER TABLE ONLY public.group_edits
    ADD CONSTRAINT group_edits_group_id_id_pk PRIMARY KEY (group_id, id);
ALTER TABLE ONLY public.group_expenses
    ADD CONSTRAINT group_expenses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.group_members
    ADD CONSTRAINT group_members_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.group_memberships
    ADD CONSTRAINT group_memberships_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.group_shares
    ADD CONSTRAINT group_shares_expense_id_member_id_pk PRIMARY KEY (expense_id, member_id);
ALTER TABLE ONLY public.groups
    ADD CONSTRAINT groups_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.links
    ADD CONSTRAINT links_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.mappings
    ADD CONSTRAINT mappings_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.marks
    ADD CONSTRAINT marks_owner_id_version_pk PRIMARY KEY (owner_id, version);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.product_packs
    ADD CONSTRAINT product_packs_owner_id_parent_id_position_pk PRIMARY KEY (owner_id, parent_id, "position");
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.proposal_events
    ADD CONSTRAINT proposal_events_proposal_id_position_pk PRIMARY KEY (proposal_id, "position");
ALTER TABLE ONLY public.proposals
    ADD CONSTRAINT proposals_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (phone);
ALTER TABLE ONLY public.statement_links
    ADD CONSTRAINT statement_links_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.statement_links
    ADD CONSTRAINT statement_links_token_unique UNIQUE (token);
ALTER TABLE ONLY public.untaken_writes
    ADD CONSTRAINT untaken_writes_owner_id_device_id_seq_pk PRIMARY KEY (owner_id, device_id, seq);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_unique UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX claims_phone_index ON public.claims USING btree (phone);
CREATE INDEX claims_user_id_index ON public.claims USING btree (user_id);
CREATE INDEX conflicts_owner_id_version_index ON public.conflicts USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX contacts_owner_id_version_index ON public.contacts USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX documents_owner_id_contact_id_date_index ON public.documents USING btree (owner_id, contact_id, date) WHERE (contact_id IS NOT NULL);
CREATE INDEX documents_owner_id_corrects_id_index ON public.documents USING btree (owner_id, corrects_id) WHERE (corrects_id IS NOT NULL);
CREATE INDEX documents_owner_id_order_id_index ON public.documents USING btree (owner_id, order_id) WHERE (order_id IS NOT NULL);
CREATE INDEX documents_owner_id_version_index ON public.documents USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX group_deliveries_user_id_version_index ON public.group_deliveries USING btree (user_id, version);
CREATE INDEX group_expenses_group_id_index ON public.group_expenses USING btree (group_id);
CREATE INDEX group_expenses_payer_member_id_index ON public.group_expenses USING btree (payer_member_id);
CREATE UNIQUE INDEX group_members_group_id_phone_index ON public.group_members USING btree (group_id, phone);
CREATE INDEX group_members_phone_index ON public.group_members USING btree (phone);
CREATE INDEX group_memberships_group_id_index ON public.group_memberships USING btree (group_id);
CREATE INDEX group_memberships_inviter_id_index ON public.group_memberships USING btree (inviter_id);
CREATE INDEX group_memberships_user_id_version_index ON public.group_memberships USING btree (user_id, version);
CREATE INDEX group_shares_member_id_index ON public.group_shares USING btree (member_id);
CREATE INDEX links_invitee_id_invitee_version_index ON public.links USING btree (invitee_id, invitee_version);
CREATE INDEX links_invitee_phone_index ON public.links USING btree (invitee_phone);
CREATE INDEX links_inviter_id_inviter_version_index ON public.links USING btree (inviter_id, inviter_version);
CREATE INDEX mappings_by_partner_product ON public.mappings USING btree (owner_id, split_part(partner_item, '/'::text, 1)) WHERE (partner_item IS NOT NULL);
CREATE INDEX mappings_owner_id_product_id_index ON public.mappings USING btree (owner_id, product_id) WHERE (product_id IS NOT NULL);
CREATE INDEX mappings_owner_id_version_index ON public.mappings USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE UNIQUE INDEX one_link_per_pair ON public.links USING btree (LEAST(inviter_id, invitee_id), GREATEST(inviter_id, invitee_id)) WHERE (status = 'active'::text);
CREATE UNIQUE INDEX one_membership_per_member ON public.group_memberships USING btree (member_id) WHERE (status <> 'ended'::text);
CREATE INDEX products_owner_id_version_index ON public.products USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX profiles_owner_id_version_index ON public.profiles USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX proposals_author_id_author_version_index ON public.proposals USING btree (author_id, author_version);
CREATE INDEX proposals_link_id_status_index ON public.proposals USING btree (link_id, status);
CREATE INDEX proposals_receiver_id_receiver_version_index ON public.proposals USING btree (receiver_id, receiver_version);
CREATE INDEX rate_limits_resets_at_index ON public.rate_limits USING btree (resets_at);
CREATE INDEX sessions_user_id_index ON public.sessions USING btree (user_id);
CREATE INDEX statement_links_owner_id_version_index ON public.statement_links USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX users_former_phone_index ON public.users USING btree (former_phone);
ALTER TABLE ONLY public.claims
    ADD CONSTRAINT claims_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.conflicts
    ADD CONSTRAINT conflicts_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.contacts
    ADD CONSTRAINT contacts_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_deliveries
    ADD CONSTRAINT group_deliveries_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_deliveries
    ADD CONSTRAINT group_deliveries_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_edits
    ADD CONSTRAINT group_edits_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_expenses
    ADD CONSTRAINT group_expenses_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_expenses
    ADD CONSTRAINT group_expenses_payer_member_id_group_members_id_fk FOREIGN KEY (payer_member_id) REFERENCES public.group_members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_members
    ADD CONSTRAINT group_members_group_id_groups_id_fk FOREIGN KEY (group_id) REFERENCES public.groups(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_memberships
    ADD CONSTRAINT group_memberships_inviter_id_users_id_fk FOREIGN KEY (inviter_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.group_memberships
    ADD CONSTRAINT group_memberships_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_shares
    ADD CONSTRAINT group_shares_expense_id_group_expenses_id_fk FOREIGN KEY (expense_id) REFERENCES public.group_expenses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.group_shares
    ADD CONSTRAINT group_shares_member_id_group_members_id_fk FOREIGN KEY (member_id) REFERENCES public.group_members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.document_items
    ADD CONSTRAINT item_of_document FOREIGN KEY (owner_id, parent_id) REFERENCES public.documents(owner_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.links
    ADD CONSTRAINT links_invitee_id_users_id_fk FOREIGN KEY (invitee_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.links
    ADD CONSTRAINT links_inviter_id_users_id_fk FOREIGN KEY (inviter_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.mappings
    ADD CONSTRAINT mappings_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.marks
    ADD CONSTRAINT marks_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.product_packs
    ADD CONSTRAINT pack_of_product FOREIGN KEY (owner_id, parent_id) REFERENCES public.products(owner_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.proposal_events
    ADD CONSTRAINT proposal_events_proposal_id_proposals_id_fk FOREIGN KEY (proposal_id) REFERENCES public.proposals(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.proposals
    ADD CONSTRAINT proposals_author_id_users_id_fk FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.proposals
    ADD CONSTRAINT proposals_link_id_links_id_fk FOREIGN KEY (link_id) REFERENCES public.links(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.proposals
    ADD CONSTRAINT proposals_receiver_id_users_id_fk FOREIGN KEY (receiver_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.statement_links
    ADD CONSTRAINT statement_links_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.untaken_writes
    ADD CONSTRAINT write_of_device FOREIGN KEY (owner_id, device_id) REFERENCES public.devices(owner_id, id) ON DELETE CASCADE;
