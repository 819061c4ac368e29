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
    lacks_original boolean,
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
INSERT INTO drizzle.__drizzle_migrations VALUES (3, '66921d5dce0b4909e475638946f1fc13068cb6733096110382b538dea43cb9ae', 1799397154436);
INSERT INTO drizzle.__drizzle_migrations VALUES (4, '8335144810f042ad48b2943f65a1e350df3f0d55a29318eda5cfdbfe5e5829ae', 1799397279539);
INSERT INTO drizzle.__drizzle_migrations VALUES (5, '3d330459c6bf6c8d45d030bd83ebc11e9569c0a9600278a5dd3d9026c0ba2b75', 1799397371478);
INSERT INTO drizzle.__drizzle_migrations VALUES (6, '629f12a99ef465a1239d9fdb54a595f197b89fbcd60b4371296f45197b4fb1e0', 1799397484488);
INSERT INTO drizzle.__drizzle_migrations VALUES (7, '1c911629eb95c0a8d89822ce12bc8432619e6df6a3d97dcb1a10184f0798bf0b', 1799397893865);
INSERT INTO drizzle.__drizzle_migrations VALUES (8, 'fa8b61b116d56904aa80a965bb7d08b12be1ab3c2eaa8f487b967d358435f6db', 1799398027554);
INSERT INTO drizzle.__drizzle_migrations VALUES (9, 'bc656ec62d2f4de93268fa9ca5f412b0353995fac4e4f8643910d2771d858215', 1799398490801);
INSERT INTO drizzle.__drizzle_migrations VALUES (10, 'bab1e7394f4fd2e7b5528692b06068a581f4abcce557b3cd4210efe3956d55d7', 1799398616138);
INSERT INTO drizzle.__drizzle_migrations VALUES (11, '902d4f433976aca05047d54ede3a93c301ffaaa9e98acf38f2b12903dcf93dcd', 1799399042687);
INSERT INTO drizzle.__drizzle_migrations VALUES (12, 'd64d0a67b6b1cb35a746bd1b12ae3fff0b314f76a48c06cb946d498159df6b2c', 1799399215499);
INSERT INTO drizzle.__drizzle_migrations VALUES (13, '0e8d94b5c018ce52835a1e9f2e717988767c8d73f0c37c082acac90b46137441', 1799399324138);
INSERT INTO drizzle.__drizzle_migrations VALUES (14, '99743f05ec8fb82923b3efca9f0e8a727d48f8e4a57d02294bb2e3e6338b027d', 1799400212291);
INSERT INTO drizzle.__drizzle_migrations VALUES (15, '05dea41d158729aeb6009db00ba820dc83696b0e0efb939136e0d43729fe824a', 1799401360937);
INSERT INTO drizzle.__drizzle_migrations VALUES (16, '44a88ef44218ecd6d043cda5b5c957db2934fe0132477db5b8d2073925865436', 1799401788862);
INSERT INTO public.conflicts VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 'ba657881-f168-4f8c-a3d0-2b16e9c593e8', 62, NULL, 1799402405478, '{"type": "contact", "record": {"id": "01a2f4bd-b23d-43f2-bcad-d727f60f6053", "name": "Karim Mia", "type": "customer", "archived": false, "ownPrices": [{"itemKey": "01a2f4bd-b23e-41e2-8f68-c18cc5febcfc/1000/kg", "pricePaisa": 7000}], "priceList": "wholesale", "updatedAt": 1799402405472, "creditLimitPaisa": 500000}}', false, '{name}', NULL);
INSERT INTO public.contacts VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', 2, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402402364, 'Haji', '+8801700000032', 'supplier', NULL, false, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.contacts VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', 31, 'cbbcbe48-0224-42ff-994c-51adfa7bfeb5', 1799402404528, 'Rahim', '+8801700000031', 'customer', NULL, false, '{"fieldTimes": {"ownPrices": 1799402404528}}', NULL, '[{"itemKey": "01a2f4bd-b244-48a4-8ccf-2cee05b12bba/1000/sack", "pricePaisa": 330000}]', NULL, NULL);
INSERT INTO public.contacts VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23d-43f2-bcad-d727f60f6053', 61, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402405472, 'করিম ভাই', NULL, 'customer', NULL, false, '{"fieldTimes": {"name": 1799402405472, "ownPrices": 1799402405052, "priceList": 1799402405052, "creditLimitPaisa": 1799402405052}}', 'wholesale', '[{"itemKey": "01a2f4bd-b23e-41e2-8f68-c18cc5febcfc/1000/kg", "pricePaisa": 7000}]', 500000, NULL);
INSERT INTO public.devices VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '5d935b2d-a90b-4d13-af64-0c4bc4f745fe', 12);
INSERT INTO public.devices VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 'bac22eb6-459a-49e0-8e44-3c6a87b2ed78', 1);
INSERT INTO public.devices VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '6a0c1c78-0aff-41b8-8629-578c85fb80c9', 29);
INSERT INTO public.document_items VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23f-4016-887e-ca21bb22987c', 0, '01a2f4bd-b23e-41e2-8f68-c18cc5febcfc', NULL, NULL, NULL, 20000, NULL, NULL, NULL, 6600, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b245-451f-984a-a36c5e4809e8', 0, '01a2f4bd-b244-48a4-8ccf-2cee05b12bba', NULL, NULL, NULL, 30000, NULL, NULL, NULL, 325000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9', 0, '01a2f4bd-b23e-41e2-8f68-c18cc5febcfc', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9', 0, '01a2f4bd-b244-48a4-8ccf-2cee05b12bba', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-b23e-41e2-8f68-c18cc5febcfc/50000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-bafc-4421-9c5b-4af05335dc3e', 0, '01a2f4bd-b244-48a4-8ccf-2cee05b12bba', 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bafc-4421-9c5b-4af05335dc3e', 0, NULL, 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, '01a2f4bd-b244-48a4-8ccf-2cee05b12bba/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-bbc3-45ac-8237-c1ec56d745ad', 0, '01a2f4bd-b244-48a4-8ccf-2cee05b12bba', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bbc3-45ac-8237-c1ec56d745ad', 0, '01a2f4bd-b23e-41e2-8f68-c18cc5febcfc', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-b244-48a4-8ccf-2cee05b12bba/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bcb3-44f2-9590-45d09babb434', 0, '01a2f4bd-b243-4110-aa61-08b129ea5af0', 'পাউরুটি', 'piece', 1000, 10000, NULL, 5000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12', NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bcbc-4bbd-8c1d-7d168480c315', 0, '01a2f4bd-b23e-41e2-8f68-c18cc5febcfc', 'Rice', 'kg', 1000, 10000, NULL, 7000, 70000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bcbc-4bbd-8c1d-7d168480c315', 1, '01a2f4bd-b243-4110-aa61-08b129ea5af0', 'পাউরুটি', 'piece', 1000, 4000, NULL, 6000, 24000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bcbe-43f4-86f2-45c797d480e5', 0, '01a2f4bd-b23e-41e2-8f68-c18cc5febcfc', 'Rice', 'kg', 1000, 25000, NULL, 7000, 175000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bcd0-4791-8091-c02cd2b1ae79', 0, '01a2f4bd-b23e-41e2-8f68-c18cc5febcfc', 'Rice', 'kg', NULL, 2000, NULL, NULL, 15000, NULL, NULL, NULL, 0, 'returned', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bea6-4432-a2ba-ebb600d29879', 0, '01a2f4bd-b23e-41e2-8f68-c18cc5febcfc', 'Rice', 'sack', 50000, 7000, NULL, 330000, 2310000, NULL, '01a2f4bd-b244-48a4-8ccf-2cee05b12bba/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-bea6-4432-a2ba-ebb600d29879', 0, '01a2f4bd-b244-48a4-8ccf-2cee05b12bba', 'Rice', 'sack', 1000, 7000, NULL, 330000, 2310000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-bf3a-477a-ba3e-e4eebea6adb0', 0, '01a2f4bd-b244-48a4-8ccf-2cee05b12bba', 'Rice', 'sack', 1000, 1000, NULL, 330000, 330000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b237-4ae1-9378-1ac6520e5840', 6, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402402361, 'cashAdjustment', '2027-01-08', 1799402402359, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1000000, 'cash', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23b-42e5-a3e4-733b8328205c', 7, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402402363, 'cashAdjustment', '2027-01-08', 1799402402363, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 500000, 'mobile', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23f-4016-887e-ca21bb22987c', 8, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402402366, 'count', '2027-01-08', 1799402402366, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b245-451f-984a-a36c5e4809e8', 5, 'cbbcbe48-0224-42ff-994c-51adfa7bfeb5', 1799402402373, 'count', '2027-01-08', 1799402402373, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b700-43bb-a68e-2bacca2bfe7f', 14, NULL, 1799402403645, 'entry', '2027-01-08', 1799402403584, NULL, true, '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', NULL, NULL, NULL, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'waiting', 'me', NULL, NULL, 'got', 200000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9', 21, NULL, 1799402403884, 'purchase', '2027-01-08', 1799402403243, NULL, false, '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', NULL, NULL, -480000, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'accepted', 'me', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-b77b-4a70-917d-d4c312609f69', -480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9', 19, NULL, 1799402403884, 'sale', '2027-01-08', 1799402403243, NULL, false, '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', NULL, NULL, 480000, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-b77b-4a70-917d-d4c312609f69', 480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b77b-4a70-917d-d4c312609f69', 22, NULL, 1799402403884, 'correction', '2027-01-08', 1799402403710, NULL, false, '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', NULL, '01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9', 20000, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'accepted', 'me', NULL, NULL, 'gave', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-b23e-41e2-8f68-c18cc5febcfc", "totalPaisa": 680000, "unitPricePaisa": 340000}], "linkId": "01a2f4bd-b246-4306-a6c1-1e4e98ddfdef", "deleted": false, "contactId": "01a2f4bd-b23c-4c2f-ae32-29fc7a676666", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402403484, "occurredAt": 1799402403243, "recordedBy": "me", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-b23e-41e2-8f68-c18cc5febcfc", "totalPaisa": 660000, "unitPricePaisa": 330000}], "linkId": "01a2f4bd-b246-4306-a6c1-1e4e98ddfdef", "deleted": false, "contactId": "01a2f4bd-b23c-4c2f-ae32-29fc7a676666", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402403484, "occurredAt": 1799402403243, "recordedBy": "me", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b77b-4a70-917d-d4c312609f69', 20, NULL, 1799402403884, 'correction', '2027-01-08', 1799402403710, NULL, false, '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', NULL, '01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9', -20000, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'accepted', 'partner', NULL, NULL, 'got', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-b244-48a4-8ccf-2cee05b12bba", "totalPaisa": 680000, "partnerItem": "01a2f4bd-b23e-41e2-8f68-c18cc5febcfc/50000/sack", "unitPricePaisa": 340000}], "linkId": "01a2f4bd-b246-4306-a6c1-1e4e98ddfdef", "deleted": false, "contactId": "01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402403645, "occurredAt": 1799402403243, "recordedBy": "partner", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-b244-48a4-8ccf-2cee05b12bba", "totalPaisa": 660000, "partnerItem": "01a2f4bd-b23e-41e2-8f68-c18cc5febcfc/50000/sack", "unitPricePaisa": 330000}], "linkId": "01a2f4bd-b246-4306-a6c1-1e4e98ddfdef", "deleted": false, "contactId": "01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402403645, "occurredAt": 1799402403243, "recordedBy": "partner", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b8e4-4d6a-86c1-c247efbbed31', 26, NULL, 1799402404315, 'entry', '2027-01-08', 1799402404068, NULL, false, '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', NULL, NULL, -50000, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'accepted', 'me', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b8e4-4d6a-86c1-c247efbbed31', 28, NULL, 1799402404315, 'entry', '2027-01-08', 1799402404068, NULL, false, '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', NULL, NULL, 50000, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'accepted', 'partner', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b8e0-4425-be82-afc8ab0d3a7d', 31, NULL, 1799402404484, 'entry', '2027-01-08', 1799402404064, NULL, false, '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', NULL, NULL, 50000, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'accepted', 'me', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b8e0-4425-be82-afc8ab0d3a7d', 29, NULL, 1799402404484, 'entry', '2027-01-08', 1799402404064, NULL, false, '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', NULL, NULL, -50000, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'accepted', 'partner', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-bafc-4421-9c5b-4af05335dc3e', 35, NULL, 1799402404761, 'saleOrder', '2027-01-08', 1799402404605, NULL, false, '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef');
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bafc-4421-9c5b-4af05335dc3e', 37, NULL, 1799402404761, 'purchaseOrder', '2027-01-08', 1799402404605, NULL, false, '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef');
INSERT INTO public.documents VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-bbc3-45ac-8237-c1ec56d745ad', 42, NULL, 1799402404976, 'sale', '2027-01-08', 1799402404803, NULL, false, '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', NULL, NULL, 560000, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'accepted', 'me', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-bafc-4421-9c5b-4af05335dc3e', '{}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bbc3-45ac-8237-c1ec56d745ad', 43, NULL, 1799402404976, 'purchase', '2027-01-08', 1799402404803, NULL, false, '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', NULL, NULL, -560000, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-bafc-4421-9c5b-4af05335dc3e', NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bcb3-44f2-9590-45d09babb434', 46, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402405043, 'purchase', '2027-01-08', 1799402405043, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-3', 0, 50000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bcbc-4bbd-8c1d-7d168480c315', 48, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402405052, 'sale', '2027-01-08', 1799402405052, NULL, false, '01a2f4bd-b23d-43f2-bcad-d727f60f6053', NULL, NULL, 44000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-4', 0, 94000, 50000, NULL, NULL, 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bcbe-43f4-86f2-45c797d480e5', 49, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402405054, 'saleOrder', '2027-01-08', 1799402405054, NULL, false, '01a2f4bd-b23d-43f2-bcad-d727f60f6053', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-11', NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bcd0-4791-8091-c02cd2b1ae79', 51, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402405072, 'saleReturn', '2027-01-08', 1799402405072, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, NULL, NULL, 15000, 15000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bcd1-4ead-b199-1f962af788c2', 52, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402405074, 'transfer', '2027-01-08', 1799402405074, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 100000, 'mobile', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 2000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bea6-4432-a2ba-ebb600d29879', 66, NULL, 1799402405699, 'purchaseOrder', '2027-01-08', 1799402405543, NULL, false, '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef');
INSERT INTO public.documents VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-bea6-4432-a2ba-ebb600d29879', 46, NULL, 1799402405699, 'saleOrder', '2027-01-08', 1799402405543, NULL, false, '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef');
INSERT INTO public.documents VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-bf3a-477a-ba3e-e4eebea6adb0', 48, NULL, 1799402405742, 'sale', '2027-01-08', 1799402405690, NULL, false, '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', NULL, NULL, NULL, '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'waiting', 'me', NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, 'A-3', 0, 330000, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-bafc-4421-9c5b-4af05335dc3e', '{01a2f4bd-bbc3-45ac-8237-c1ec56d745ad}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bfa4-4959-8c81-52d26a4284e7', 69, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402405797, 'entry', '2027-01-08', 1799402405797, NULL, false, '01a2f4bd-b23d-43f2-bcad-d727f60f6053', NULL, NULL, -10000, NULL, NULL, NULL, NULL, NULL, 'got', 10000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-bcd2-4d78-a84c-6e42991f5394', 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 'groupMember', '01a2f4bd-bcd4-416a-8c5a-c75f07982a84', 55);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-bcd2-4d78-a84c-6e42991f5394', 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 'group', '01a2f4bd-bcd2-4d78-a84c-6e42991f5394', 56);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-bcd2-4d78-a84c-6e42991f5394', 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 'groupMember', '01a2f4bd-bcd3-4b50-9801-908add9f2a46', 57);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-bcd2-4d78-a84c-6e42991f5394', 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 'groupExpense', '01a2f4bd-bcd5-4efd-bda4-ef9cbca3afd0', 59);
INSERT INTO public.group_edits VALUES ('01a2f4bd-bcd2-4d78-a84c-6e42991f5394', '01a2f4bd-bcd6-44c9-a115-d6eae5aac23e');
INSERT INTO public.group_expenses VALUES ('01a2f4bd-bcd5-4efd-bda4-ef9cbca3afd0', '01a2f4bd-bcd2-4d78-a84c-6e42991f5394', 'expense', '01a2f4bd-bcd3-4b50-9801-908add9f2a46', 30000, 'equal', '2027-01-08', NULL, false, NULL, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402405076, NULL);
INSERT INTO public.group_members VALUES ('01a2f4bd-bcd4-416a-8c5a-c75f07982a84', '01a2f4bd-bcd2-4d78-a84c-6e42991f5394', 'Sumon', 'named', NULL, false, 1799402405184);
INSERT INTO public.group_members VALUES ('01a2f4bd-bcd3-4b50-9801-908add9f2a46', '01a2f4bd-bcd2-4d78-a84c-6e42991f5394', 'Rahim', 'joined', '+8801700000031', false, 1799402405184);
INSERT INTO public.group_memberships VALUES ('01a2f4bd-bcd3-4b50-9801-908add9f2a46', '01a2f4bd-bcd2-4d78-a84c-6e42991f5394', '01a2f4bd-bcd3-4b50-9801-908add9f2a46', 'joined', 'Mess', NULL, 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 53, 1799402405184);
INSERT INTO public.group_shares VALUES ('01a2f4bd-bcd5-4efd-bda4-ef9cbca3afd0', '01a2f4bd-bcd3-4b50-9801-908add9f2a46', 15000);
INSERT INTO public.group_shares VALUES ('01a2f4bd-bcd5-4efd-bda4-ef9cbca3afd0', '01a2f4bd-bcd4-416a-8c5a-c75f07982a84', 15000);
INSERT INTO public.groups VALUES ('01a2f4bd-bcd2-4d78-a84c-6e42991f5394', 'Mess', '01a2f4bd-bcd3-4b50-9801-908add9f2a46', 1799402405184);
INSERT INTO public.links VALUES ('01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'active', true, 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', 11, '+8801700000032', '96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', 7, NULL, 1799402403106, '+8801700000031');
INSERT INTO public.mappings VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b69c-4640-ad2e-ddae5f45a9fc', 9, NULL, 1799402403484, '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', '01a2f4bd-b23e-41e2-8f68-c18cc5febcfc/50000/sack', 'Rice', 'sack', '01a2f4bd-b244-48a4-8ccf-2cee05b12bba', 1000, NULL, NULL);
INSERT INTO public.mappings VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-bc70-4768-8e11-7de137ba5207', 42, NULL, 1799402404976, '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', '01a2f4bd-b244-48a4-8ccf-2cee05b12bba/1000/sack', 'Rice', 'sack', '01a2f4bd-b23e-41e2-8f68-c18cc5febcfc', 50000, NULL, NULL);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 8, 1799402402555);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 9, 1799402402754);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 1, 1799402402754);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 5, 1799402402995);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 11, 1799402403106);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 7, 1799402403106);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 13, 1799402403292);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 8, 1799402403292);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 15, 1799402403484);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 11, 1799402403484);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 16, 1799402403593);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 13, 1799402403593);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 18, 1799402403645);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 17, 1799402403645);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 20, 1799402403732);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 18, 1799402403732);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 23, 1799402403884);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 21, 1799402403884);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 24, 1799402404094);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 23, 1799402404094);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 26, 1799402404179);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 24, 1799402404179);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 27, 1799402404261);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 25, 1799402404261);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 29, 1799402404315);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 27, 1799402404315);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 30, 1799402404419);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 28, 1799402404419);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 32, 1799402404484);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 30, 1799402404484);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 31, 1799402404535);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 34, 1799402404639);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 32, 1799402404639);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 36, 1799402404736);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 34, 1799402404736);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 38, 1799402404761);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 36, 1799402404761);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 39, 1799402404821);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 38, 1799402404821);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 40, 1799402404910);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 39, 1799402404910);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 44, 1799402404976);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 43, 1799402404976);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 49, 1799402405114);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 50, 1799402405154);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 52, 1799402405169);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 57, 1799402405184);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 59, 1799402405251);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 60, 1799402405445);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 62, 1799402405478);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 64, 1799402405554);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 44, 1799402405554);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 65, 1799402405633);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 45, 1799402405633);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 67, 1799402405699);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 47, 1799402405699);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 68, 1799402405742);
INSERT INTO public.marks VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', 49, 1799402405742);
INSERT INTO public.marks VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 69, 1799402405819);
INSERT INTO public.products VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23e-41e2-8f68-c18cc5febcfc', 4, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402402366, 'Rice', 'kg', 7500, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.products VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b243-4110-aa61-08b129ea5af0', 5, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402402371, 'পাউরুটি', 'piece', 6000, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, true, NULL);
INSERT INTO public.products VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b244-48a4-8ccf-2cee05b12bba', 4, 'cbbcbe48-0224-42ff-994c-51adfa7bfeb5', 1799402402372, 'Rice', 'sack', 340000, NULL, NULL, NULL, NULL, NULL, '{}', true, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.profiles VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 1, '9b093db5-cdc8-4b5d-981e-557e7ee36db4', 1799402402355, 'Rahim', 'রহিম স্টোর', 'en', false, NULL, 'Mirpur 10', NULL);
INSERT INTO public.profiles VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '96fb9147-c389-48e2-a62b-82b36ba609e9', 2, 'cbbcbe48-0224-42ff-994c-51adfa7bfeb5', 1799402402358, 'Haji', NULL, 'en', true, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9', 0, 'send', 'author', 1799402403292, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9', 1, 'accept', 'receiver', 1799402403484, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b700-43bb-a68e-2bacca2bfe7f', 0, 'send', 'author', 1799402403593, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b700-43bb-a68e-2bacca2bfe7f', 1, 'merge', 'receiver', 1799402403645, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b77b-4a70-917d-d4c312609f69', 0, 'send', 'author', 1799402403732, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b77b-4a70-917d-d4c312609f69', 1, 'accept', 'receiver', 1799402403884, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b8e4-4d6a-86c1-c247efbbed31', 0, 'send', 'author', 1799402404094, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b8e0-4425-be82-afc8ab0d3a7d', 0, 'send', 'author', 1799402404179, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b8e4-4d6a-86c1-c247efbbed31', 1, 'accept', 'receiver', 1799402404315, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b8e0-4425-be82-afc8ab0d3a7d', 1, 'accept', 'receiver', 1799402404484, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bafc-4421-9c5b-4af05335dc3e', 0, 'send', 'author', 1799402404639, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bafc-4421-9c5b-4af05335dc3e', 1, 'promise', 'receiver', 1799402404736, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bafc-4421-9c5b-4af05335dc3e', 2, 'promise', 'receiver', 1799402404761, NULL, NULL, NULL, '2027-01-10');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bbc3-45ac-8237-c1ec56d745ad', 0, 'send', 'author', 1799402404821, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bbc3-45ac-8237-c1ec56d745ad', 1, 'requestChange', 'receiver', 1799402404910, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b244-48a4-8ccf-2cee05b12bba/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-b23e-41e2-8f68-c18cc5febcfc/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-bafc-4421-9c5b-4af05335dc3e", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402404803, "totalPaisa": 660000, "discountPaisa": 0}', true, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bbc3-45ac-8237-c1ec56d745ad', 2, 'revise', 'author', 1799402404976, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 3000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b244-48a4-8ccf-2cee05b12bba/1000/sack", "baseUnit": "sack", "totalPaisa": 990000, "receiverKey": "01a2f4bd-b23e-41e2-8f68-c18cc5febcfc/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-bafc-4421-9c5b-4af05335dc3e", "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402404803, "totalPaisa": 990000, "discountPaisa": 0}', NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bbc3-45ac-8237-c1ec56d745ad', 3, 'agree', 'author', 1799402404976, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bea6-4432-a2ba-ebb600d29879', 0, 'send', 'author', 1799402405554, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bea6-4432-a2ba-ebb600d29879', 1, 'promise', 'receiver', 1799402405699, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bf3a-477a-ba3e-e4eebea6adb0', 0, 'send', 'author', 1799402405742, NULL, NULL, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b700-43bb-a68e-2bacca2bfe7f', '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'entry', 'cancelled', 1, 200000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402403584, "amountPaisa": 200000}', '96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', 15, 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', 17, 1799402403645, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b77b-4a70-917d-d4c312609f69', '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'correction', 'accepted', 1, 660000, '{"date": "2027-01-08", "kind": "correction", "after": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-b23e-41e2-8f68-c18cc5febcfc/50000/sack", "baseUnit": "kg", "totalPaisa": 660000, "unitPricePaisa": 330000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402403243, "totalPaisa": 660000, "discountPaisa": 0}, "before": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-b23e-41e2-8f68-c18cc5febcfc/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402403243, "totalPaisa": 680000, "discountPaisa": 0}, "direction": "gave", "correctsId": "01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9", "occurredAt": 1799402403710, "amountPaisa": 20000}', 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', 23, '96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', 21, 1799402403884, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b8e4-4d6a-86c1-c247efbbed31', '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402404068, "amountPaisa": 50000}', '96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', 27, 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', 29, 1799402404315, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-b8e0-4425-be82-afc8ab0d3a7d"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b8e0-4425-be82-afc8ab0d3a7d', '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "gave", "occurredAt": 1799402404064, "amountPaisa": 50000}', 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', 32, '96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', 30, 1799402404484, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-b8e4-4d6a-86c1-c247efbbed31"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-bafc-4421-9c5b-4af05335dc3e', '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'order', 'promised', 1, 1320000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 4000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b244-48a4-8ccf-2cee05b12bba/1000/sack", "baseUnit": "sack", "totalPaisa": 1320000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402404605, "totalPaisa": 1320000, "discountPaisa": 0}', 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', 38, '96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', 36, 1799402404761, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-bbc3-45ac-8237-c1ec56d745ad', '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'sale', 'accepted', 2, 660000, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b244-48a4-8ccf-2cee05b12bba/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-b23e-41e2-8f68-c18cc5febcfc/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-bafc-4421-9c5b-4af05335dc3e", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402404803, "totalPaisa": 660000, "discountPaisa": 0}', '96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', 43, 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', 44, 1799402404976, '[{"parts": ["goods", "money"], "state": "suspected", "otherId": "01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9", "isShared": true}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b5aa-49fa-9d7a-02f76d96c5a9', '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'purchase', 'accepted', 1, 680000, '{"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-b23e-41e2-8f68-c18cc5febcfc/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402403243, "totalPaisa": 680000, "discountPaisa": 0}', 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', 65, '96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', 45, 1799402405633, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-b700-43bb-a68e-2bacca2bfe7f"}, {"parts": [], "state": "separate", "otherId": "01a2f4bd-bbc3-45ac-8237-c1ec56d745ad"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-bea6-4432-a2ba-ebb600d29879', '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'order', 'promised', 1, 2310000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 7000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b244-48a4-8ccf-2cee05b12bba/1000/sack", "baseUnit": "sack", "totalPaisa": 2310000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-5", "occurredAt": 1799402405543, "totalPaisa": 2310000, "discountPaisa": 0}', 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', 67, '96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', 47, 1799402405699, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-bf3a-477a-ba3e-e4eebea6adb0', '01a2f4bd-b246-4306-a6c1-1e4e98ddfdef', 'sale', 'sent', 1, 330000, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 1000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-b244-48a4-8ccf-2cee05b12bba/1000/sack", "baseUnit": "sack", "totalPaisa": 330000, "receiverKey": "01a2f4bd-b23e-41e2-8f68-c18cc5febcfc/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-bafc-4421-9c5b-4af05335dc3e", "paidPaisa": 0, "receiptNo": "A-3", "occurredAt": 1799402405690, "totalPaisa": 330000, "discountPaisa": 0}', '96fb9147-c389-48e2-a62b-82b36ba609e9', '01a2f4bd-b23c-4e3e-8c51-f5cc2b5f372c', 49, 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23c-4c2f-ae32-29fc7a676666', 68, 1799402405742, NULL, NULL);
INSERT INTO public.rate_limits VALUES ('invitations:fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 1, 1799488802766);
INSERT INTO public.rate_limits VALUES ('new groups:fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 1, 1799488805188);
INSERT INTO public.sessions VALUES ('heYZpVdHQlsOv1ATfE93lOJ1YLAdV0G0ebEKVQJ-8nY', 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 1799402402001, 'c52388e7-3e73-4974-b074-9177d7eafd55', NULL, 1799402402001);
INSERT INTO public.sessions VALUES ('pBJSdvHTNmvVcQQ7-_qUePqOrpKNd0x2hx0k0NTkNgU', '96fb9147-c389-48e2-a62b-82b36ba609e9', 1799402402091, '8688ca81-5851-44a4-96cf-58782f4449ab', NULL, 1799402402091);
INSERT INTO public.sessions VALUES ('j1-AZpl3nW-1jTw8VC0dtvrfFP9fD8fZzkLu6OqMO0E', 'fc4167bd-c990-4d95-80b7-1cf2ff1aef08', 1799402405348, 'cbbf106b-eca6-4102-b616-0efad508ac61', NULL, 1799402405348);
INSERT INTO public.statement_links VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '01a2f4bd-b23d-43f2-bcad-8dc9169a4684', 50, NULL, 1799402405154, 'CBYfHW1bTQEkCsW9l9kQ8s', '01a2f4bd-b23d-43f2-bcad-d727f60f6053', NULL, 1799402405154, false, NULL);
INSERT INTO public.users VALUES ('96fb9147-c389-48e2-a62b-82b36ba609e9', '+8801700000032', 49, 1, 1799402402091, NULL, 1799402402091, 0);
INSERT INTO public.users VALUES ('fc4167bd-c990-4d95-80b7-1cf2ff1aef08', '+8801700000031', 69, 2, 1799402402001, NULL, 1799402405348, 0);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 16, true);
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
