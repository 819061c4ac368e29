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
CREATE TABLE public.left_numbers (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    phone text NOT NULL,
    left_at bigint NOT NULL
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
INSERT INTO drizzle.__drizzle_migrations VALUES (3, 'de9e0f8b09ce98dcc34cf7e2c2c31168be3cdda9f989b50fc72986d0bb65f906', 1799401788862);
INSERT INTO public.conflicts VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '84a07bbc-28d0-4caa-817b-83eb44964ff9', 62, NULL, 1799402416306, '{"type": "contact", "record": {"id": "01a2f4bd-c075-457c-82fb-9d6d11397e80", "name": "Karim Mia", "type": "customer", "archived": false, "ownPrices": [{"itemKey": "01a2f4bd-c08a-48a8-890d-fa7fe40a4249/1000/kg", "pricePaisa": 7000}], "priceList": "wholesale", "updatedAt": 1799402416280, "creditLimitPaisa": 500000}}', false, '{name}', NULL);
INSERT INTO public.contacts VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', 2, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402405996, 'Haji', '+8801700000032', 'supplier', NULL, false, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.contacts VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c06d-41a8-854a-e037c25de36a', 30, 'd551f2f0-28d5-426f-897f-7320f52fa83d', 1799402413257, 'Rahim', '+8801700000031', 'customer', NULL, false, '{"fieldTimes": {"ownPrices": 1799402413257}}', NULL, '[{"itemKey": "01a2f4bd-c0de-44fb-805c-2153941486b5/1000/sack", "pricePaisa": 330000}]', NULL, NULL);
INSERT INTO public.contacts VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c075-457c-82fb-9d6d11397e80', 61, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402416280, 'করিম ভাই', NULL, 'customer', NULL, false, '{"fieldTimes": {"name": 1799402416280, "ownPrices": 1799402415309, "priceList": 1799402415309, "creditLimitPaisa": 1799402415309}}', 'wholesale', '[{"itemKey": "01a2f4bd-c08a-48a8-890d-fa7fe40a4249/1000/kg", "pricePaisa": 7000}]', 500000, NULL);
INSERT INTO public.devices VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 'eae86a72-3aa2-4270-a41a-7b6f7aac24e2', 11);
INSERT INTO public.devices VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '206ba5b1-c373-40de-b7fd-e906453ec773', 1);
INSERT INTO public.devices VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '2af4cbc4-3cbf-47e8-b7da-7eb9602ab7e6', 29);
INSERT INTO public.document_items VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c09f-4d06-a9f1-455fa7d39ac2', 0, '01a2f4bd-c08a-48a8-890d-fa7fe40a4249', NULL, NULL, NULL, 20000, NULL, NULL, NULL, 6600, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c0e0-4583-add7-13f1db43bc31', 0, '01a2f4bd-c0de-44fb-805c-2153941486b5', NULL, NULL, NULL, 30000, NULL, NULL, NULL, 325000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-cab0-4507-a215-9d16c69fe986', 0, '01a2f4bd-c08a-48a8-890d-fa7fe40a4249', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-cab0-4507-a215-9d16c69fe986', 0, '01a2f4bd-c0de-44fb-805c-2153941486b5', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-c08a-48a8-890d-fa7fe40a4249/50000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-ddc1-4872-838b-1af335b99d73', 0, '01a2f4bd-c0de-44fb-805c-2153941486b5', 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-ddc1-4872-838b-1af335b99d73', 0, NULL, 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, '01a2f4bd-c0de-44fb-805c-2153941486b5/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e0ab-44a1-a916-45b659293d99', 0, '01a2f4bd-c08a-48a8-890d-fa7fe40a4249', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-c0de-44fb-805c-2153941486b5/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-e0ab-44a1-a916-45b659293d99', 0, '01a2f4bd-c0de-44fb-805c-2153941486b5', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e4bb-4a13-ba2f-1a7e205fdb2a', 0, '01a2f4bd-c0c8-43f4-93c3-22fcf04500a4', 'পাউরুটি', 'piece', 1000, 10000, NULL, 5000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12', NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e4cf-4972-a30a-e82e5877471a', 0, '01a2f4bd-c08a-48a8-890d-fa7fe40a4249', 'Rice', 'kg', 1000, 10000, NULL, 7000, 70000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e4cf-4972-a30a-e82e5877471a', 1, '01a2f4bd-c0c8-43f4-93c3-22fcf04500a4', 'পাউরুটি', 'piece', 1000, 4000, NULL, 6000, 24000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e4d9-4902-98d4-b2a09d8b03b9', 0, '01a2f4bd-c08a-48a8-890d-fa7fe40a4249', 'Rice', 'kg', 1000, 25000, NULL, 7000, 175000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e4ed-4316-beab-2ea85bb9bc47', 0, '01a2f4bd-c08a-48a8-890d-fa7fe40a4249', 'Rice', 'kg', NULL, 2000, NULL, NULL, 15000, NULL, NULL, NULL, 0, 'returned', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e96d-4b13-ac1d-e512b6c42f76', 0, '01a2f4bd-c08a-48a8-890d-fa7fe40a4249', 'Rice', 'sack', 50000, 7000, NULL, 330000, 2310000, NULL, '01a2f4bd-c0de-44fb-805c-2153941486b5/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-e96d-4b13-ac1d-e512b6c42f76', 0, '01a2f4bd-c0de-44fb-805c-2153941486b5', 'Rice', 'sack', 1000, 7000, NULL, 330000, 2310000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-ea00-426b-9fb6-1fbaf9bf81a9', 0, '01a2f4bd-c0de-44fb-805c-2153941486b5', 'Rice', 'sack', 1000, 1000, NULL, 330000, 330000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c006-4ae1-8c4a-6420709b253f', 6, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402405895, 'cashAdjustment', '2027-01-08', 1799402405895, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1000000, 'cash', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c06a-4e56-9f6a-a93310c59ca3', 7, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402405995, 'cashAdjustment', '2027-01-08', 1799402405995, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 500000, 'mobile', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c09f-4d06-a9f1-455fa7d39ac2', 8, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402406047, 'count', '2027-01-08', 1799402406047, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c0e0-4583-add7-13f1db43bc31', 5, 'd551f2f0-28d5-426f-897f-7320f52fa83d', 1799402406112, 'count', '2027-01-08', 1799402406112, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-cf9b-44c2-8fb2-68a54cb1a44e', 14, NULL, 1799402410303, 'entry', '2027-01-08', 1799402409883, NULL, true, '01a2f4bd-c06d-41a8-854a-e037c25de36a', NULL, NULL, NULL, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'waiting', 'me', NULL, NULL, 'got', 200000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-cab0-4507-a215-9d16c69fe986', 21, NULL, 1799402411189, 'purchase', '2027-01-08', 1799402408624, NULL, false, '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', NULL, NULL, -480000, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'accepted', 'me', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-d23f-4c88-bea6-1db7b4dee42e', -480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-cab0-4507-a215-9d16c69fe986', 19, NULL, 1799402411189, 'sale', '2027-01-08', 1799402408624, NULL, false, '01a2f4bd-c06d-41a8-854a-e037c25de36a', NULL, NULL, 480000, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-d23f-4c88-bea6-1db7b4dee42e', 480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-d23f-4c88-bea6-1db7b4dee42e', 20, NULL, 1799402411189, 'correction', '2027-01-08', 1799402410561, NULL, false, '01a2f4bd-c06d-41a8-854a-e037c25de36a', NULL, '01a2f4bd-cab0-4507-a215-9d16c69fe986', -20000, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'accepted', 'partner', NULL, NULL, 'got', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-cab0-4507-a215-9d16c69fe986", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-c0de-44fb-805c-2153941486b5", "totalPaisa": 680000, "partnerItem": "01a2f4bd-c08a-48a8-890d-fa7fe40a4249/50000/sack", "unitPricePaisa": 340000}], "linkId": "01a2f4bd-c100-4391-96d4-d9bd1cdf414d", "deleted": false, "contactId": "01a2f4bd-c06d-41a8-854a-e037c25de36a", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402410303, "occurredAt": 1799402408624, "recordedBy": "partner", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-cab0-4507-a215-9d16c69fe986", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-c0de-44fb-805c-2153941486b5", "totalPaisa": 660000, "partnerItem": "01a2f4bd-c08a-48a8-890d-fa7fe40a4249/50000/sack", "unitPricePaisa": 330000}], "linkId": "01a2f4bd-c100-4391-96d4-d9bd1cdf414d", "deleted": false, "contactId": "01a2f4bd-c06d-41a8-854a-e037c25de36a", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402410303, "occurredAt": 1799402408624, "recordedBy": "partner", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-d23f-4c88-bea6-1db7b4dee42e', 22, NULL, 1799402411189, 'correction', '2027-01-08', 1799402410561, NULL, false, '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', NULL, '01a2f4bd-cab0-4507-a215-9d16c69fe986', 20000, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'accepted', 'me', NULL, NULL, 'gave', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-cab0-4507-a215-9d16c69fe986", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-c08a-48a8-890d-fa7fe40a4249", "totalPaisa": 680000, "unitPricePaisa": 340000}], "linkId": "01a2f4bd-c100-4391-96d4-d9bd1cdf414d", "deleted": false, "contactId": "01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402409455, "occurredAt": 1799402408624, "recordedBy": "me", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-cab0-4507-a215-9d16c69fe986", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-c08a-48a8-890d-fa7fe40a4249", "totalPaisa": 660000, "unitPricePaisa": 330000}], "linkId": "01a2f4bd-c100-4391-96d4-d9bd1cdf414d", "deleted": false, "contactId": "01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402409455, "occurredAt": 1799402408624, "recordedBy": "me", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-d703-428c-8ab4-8b272a9356d0', 28, NULL, 1799402412615, 'entry', '2027-01-08', 1799402411779, NULL, false, '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', NULL, NULL, 50000, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'accepted', 'partner', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-d703-428c-8ab4-8b272a9356d0', 26, NULL, 1799402412615, 'entry', '2027-01-08', 1799402411779, NULL, false, '01a2f4bd-c06d-41a8-854a-e037c25de36a', NULL, NULL, -50000, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'accepted', 'me', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-d6f1-4ac7-a57a-9d36a1af31b8', 28, NULL, 1799402412897, 'entry', '2027-01-08', 1799402411761, NULL, false, '01a2f4bd-c06d-41a8-854a-e037c25de36a', NULL, NULL, -50000, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'accepted', 'partner', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-d6f1-4ac7-a57a-9d36a1af31b8', 30, NULL, 1799402412897, 'entry', '2027-01-08', 1799402411761, NULL, false, '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', NULL, NULL, 50000, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'accepted', 'me', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-ddc1-4872-838b-1af335b99d73', 34, NULL, 1799402413951, 'saleOrder', '2027-01-08', 1799402413513, NULL, false, '01a2f4bd-c06d-41a8-854a-e037c25de36a', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d');
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-ddc1-4872-838b-1af335b99d73', 36, NULL, 1799402413951, 'purchaseOrder', '2027-01-08', 1799402413513, NULL, false, '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d');
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e0ab-44a1-a916-45b659293d99', 42, NULL, 1799402415021, 'purchase', '2027-01-08', 1799402414251, NULL, false, '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', NULL, NULL, -560000, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-ddc1-4872-838b-1af335b99d73', NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-e0ab-44a1-a916-45b659293d99', 41, NULL, 1799402415021, 'sale', '2027-01-08', 1799402414251, NULL, false, '01a2f4bd-c06d-41a8-854a-e037c25de36a', NULL, NULL, 560000, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'accepted', 'me', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-ddc1-4872-838b-1af335b99d73', '{}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e4bb-4a13-ba2f-1a7e205fdb2a', 46, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402415292, 'purchase', '2027-01-08', 1799402415292, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-3', 0, 50000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e4cf-4972-a30a-e82e5877471a', 48, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402415311, 'sale', '2027-01-08', 1799402415311, NULL, false, '01a2f4bd-c075-457c-82fb-9d6d11397e80', NULL, NULL, 44000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-4', 0, 94000, 50000, NULL, NULL, 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e4d9-4902-98d4-b2a09d8b03b9', 49, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402415326, 'saleOrder', '2027-01-08', 1799402415326, NULL, false, '01a2f4bd-c075-457c-82fb-9d6d11397e80', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-11', NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e4ed-4316-beab-2ea85bb9bc47', 51, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402415350, 'saleReturn', '2027-01-08', 1799402415350, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, NULL, NULL, 15000, 15000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e517-410a-b87a-e1bf940d7954', 52, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402415383, 'transfer', '2027-01-08', 1799402415383, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 100000, 'mobile', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 2000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e96d-4b13-ac1d-e512b6c42f76', 65, NULL, 1799402416672, 'purchaseOrder', '2027-01-08', 1799402416497, NULL, false, '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d');
INSERT INTO public.documents VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-e96d-4b13-ac1d-e512b6c42f76', 45, NULL, 1799402416672, 'saleOrder', '2027-01-08', 1799402416497, NULL, false, '01a2f4bd-c06d-41a8-854a-e037c25de36a', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d');
INSERT INTO public.documents VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-ea00-426b-9fb6-1fbaf9bf81a9', 47, NULL, 1799402416856, 'sale', '2027-01-08', 1799402416640, NULL, false, '01a2f4bd-c06d-41a8-854a-e037c25de36a', NULL, NULL, NULL, '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'waiting', 'me', NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, 'A-3', 0, 330000, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-ddc1-4872-838b-1af335b99d73', '{01a2f4bd-e0ab-44a1-a916-45b659293d99}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-eb90-4310-b94f-1b5d5b7c2367', 68, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402417040, 'entry', '2027-01-08', 1799402417040, NULL, false, '01a2f4bd-c075-457c-82fb-9d6d11397e80', NULL, NULL, -10000, NULL, NULL, NULL, NULL, NULL, 'got', 10000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-e525-48d0-a82e-cea7178681ae', '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 'groupMember', '01a2f4bd-e527-430d-aee1-547b99748e88', 55);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-e525-48d0-a82e-cea7178681ae', '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 'group', '01a2f4bd-e525-48d0-a82e-cea7178681ae', 56);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-e525-48d0-a82e-cea7178681ae', '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 'groupMember', '01a2f4bd-e526-4a47-8315-ec101692706b', 57);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-e525-48d0-a82e-cea7178681ae', '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 'groupExpense', '01a2f4bd-e528-4458-ba0d-758c2d26715f', 59);
INSERT INTO public.group_edits VALUES ('01a2f4bd-e525-48d0-a82e-cea7178681ae', '01a2f4bd-e529-4c28-819e-dfef0570d613');
INSERT INTO public.group_expenses VALUES ('01a2f4bd-e528-4458-ba0d-758c2d26715f', '01a2f4bd-e525-48d0-a82e-cea7178681ae', 'expense', '01a2f4bd-e526-4a47-8315-ec101692706b', 30000, 'equal', '2027-01-08', NULL, false, NULL, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402415400, NULL);
INSERT INTO public.group_members VALUES ('01a2f4bd-e527-430d-aee1-547b99748e88', '01a2f4bd-e525-48d0-a82e-cea7178681ae', 'Sumon', 'named', NULL, false, 1799402415631);
INSERT INTO public.group_members VALUES ('01a2f4bd-e526-4a47-8315-ec101692706b', '01a2f4bd-e525-48d0-a82e-cea7178681ae', 'Rahim', 'joined', '+8801700000031', false, 1799402415631);
INSERT INTO public.group_memberships VALUES ('01a2f4bd-e526-4a47-8315-ec101692706b', '01a2f4bd-e525-48d0-a82e-cea7178681ae', '01a2f4bd-e526-4a47-8315-ec101692706b', 'joined', 'Mess', NULL, '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 53, 1799402415631);
INSERT INTO public.group_shares VALUES ('01a2f4bd-e528-4458-ba0d-758c2d26715f', '01a2f4bd-e526-4a47-8315-ec101692706b', 15000);
INSERT INTO public.group_shares VALUES ('01a2f4bd-e528-4458-ba0d-758c2d26715f', '01a2f4bd-e527-430d-aee1-547b99748e88', 15000);
INSERT INTO public.groups VALUES ('01a2f4bd-e525-48d0-a82e-cea7178681ae', 'Mess', '01a2f4bd-e526-4a47-8315-ec101692706b', 1799402415631);
INSERT INTO public.links VALUES ('01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'active', true, '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', 11, '+8801700000032', '2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c06d-41a8-854a-e037c25de36a', 7, NULL, 1799402407938, '+8801700000031');
INSERT INTO public.mappings VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-cdef-448f-9cb5-608318573f4f', 9, NULL, 1799402409455, '01a2f4bd-c06d-41a8-854a-e037c25de36a', '01a2f4bd-c08a-48a8-890d-fa7fe40a4249/50000/sack', 'Rice', 'sack', '01a2f4bd-c0de-44fb-805c-2153941486b5', 1000, NULL, NULL);
INSERT INTO public.mappings VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-e3ad-401a-8929-3db5f8dce5ca', 41, NULL, 1799402415021, '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', '01a2f4bd-c0de-44fb-805c-2153941486b5/1000/sack', 'Rice', 'sack', '01a2f4bd-c08a-48a8-890d-fa7fe40a4249', 50000, NULL, NULL);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 8, 1799402406375);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 9, 1799402406741);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 1, 1799402406741);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 5, 1799402407325);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 11, 1799402407938);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 7, 1799402407938);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 13, 1799402408778);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 8, 1799402408778);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 15, 1799402409455);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 11, 1799402409455);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 16, 1799402409938);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 13, 1799402409938);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 18, 1799402410303);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 17, 1799402410303);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 20, 1799402410739);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 18, 1799402410739);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 23, 1799402411189);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 21, 1799402411189);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 24, 1799402411821);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 23, 1799402411821);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 26, 1799402411992);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 24, 1799402411992);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 27, 1799402412547);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 25, 1799402412547);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 29, 1799402412615);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 27, 1799402412615);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 31, 1799402412897);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 29, 1799402412897);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 30, 1799402413308);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 33, 1799402413535);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 31, 1799402413535);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 35, 1799402413828);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 33, 1799402413828);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 37, 1799402413951);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 35, 1799402413951);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 38, 1799402414407);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 37, 1799402414407);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 39, 1799402414828);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 38, 1799402414828);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 43, 1799402415021);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 42, 1799402415021);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 44, 1799402415021);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 43, 1799402415021);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 49, 1799402415481);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 50, 1799402415576);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 52, 1799402415607);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 57, 1799402415631);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 59, 1799402415696);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 60, 1799402416219);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 62, 1799402416306);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 64, 1799402416527);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 44, 1799402416527);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 66, 1799402416672);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 46, 1799402416672);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 67, 1799402416856);
INSERT INTO public.marks VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 48, 1799402416856);
INSERT INTO public.marks VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 68, 1799402417065);
INSERT INTO public.products VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c08a-48a8-890d-fa7fe40a4249', 4, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402406027, 'Rice', 'kg', 7500, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.products VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c0c8-43f4-93c3-22fcf04500a4', 5, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402406088, 'পাউরুটি', 'piece', 6000, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, true, NULL);
INSERT INTO public.products VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c0de-44fb-805c-2153941486b5', 4, 'd551f2f0-28d5-426f-897f-7320f52fa83d', 1799402406110, 'Rice', 'sack', 340000, NULL, NULL, NULL, NULL, NULL, '{}', true, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.profiles VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 1, 'b6765cd6-584f-4b22-94d8-74ac9c2a5470', 1799402405859, 'Rahim', 'রহিম স্টোর', 'en', false, NULL, 'Mirpur 10', NULL);
INSERT INTO public.profiles VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 2, 'd551f2f0-28d5-426f-897f-7320f52fa83d', 1799402405881, 'Haji', NULL, 'en', true, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-cab0-4507-a215-9d16c69fe986', 0, 'send', 'author', 1799402408778, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-cab0-4507-a215-9d16c69fe986', 1, 'accept', 'receiver', 1799402409455, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-cf9b-44c2-8fb2-68a54cb1a44e', 0, 'send', 'author', 1799402409938, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-cf9b-44c2-8fb2-68a54cb1a44e', 1, 'merge', 'receiver', 1799402410303, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d23f-4c88-bea6-1db7b4dee42e', 0, 'send', 'author', 1799402410739, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d23f-4c88-bea6-1db7b4dee42e', 1, 'accept', 'receiver', 1799402411189, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d703-428c-8ab4-8b272a9356d0', 0, 'send', 'author', 1799402411821, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d6f1-4ac7-a57a-9d36a1af31b8', 0, 'send', 'author', 1799402411992, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d703-428c-8ab4-8b272a9356d0', 1, 'accept', 'receiver', 1799402412615, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-d6f1-4ac7-a57a-9d36a1af31b8', 1, 'accept', 'receiver', 1799402412897, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ddc1-4872-838b-1af335b99d73', 0, 'send', 'author', 1799402413535, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ddc1-4872-838b-1af335b99d73', 1, 'promise', 'receiver', 1799402413828, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ddc1-4872-838b-1af335b99d73', 2, 'promise', 'receiver', 1799402413951, NULL, NULL, NULL, '2027-01-10');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-e0ab-44a1-a916-45b659293d99', 0, 'send', 'author', 1799402414407, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-e0ab-44a1-a916-45b659293d99', 1, 'requestChange', 'receiver', 1799402414828, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-c0de-44fb-805c-2153941486b5/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-c08a-48a8-890d-fa7fe40a4249/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-ddc1-4872-838b-1af335b99d73", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402414251, "totalPaisa": 660000, "discountPaisa": 0}', true, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-e0ab-44a1-a916-45b659293d99', 2, 'revise', 'author', 1799402415021, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 3000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-c0de-44fb-805c-2153941486b5/1000/sack", "baseUnit": "sack", "totalPaisa": 990000, "receiverKey": "01a2f4bd-c08a-48a8-890d-fa7fe40a4249/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-ddc1-4872-838b-1af335b99d73", "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402414251, "totalPaisa": 990000, "discountPaisa": 0}', NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-e0ab-44a1-a916-45b659293d99', 3, 'agree', 'author', 1799402415021, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-e96d-4b13-ac1d-e512b6c42f76', 0, 'send', 'author', 1799402416527, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-e96d-4b13-ac1d-e512b6c42f76', 1, 'promise', 'receiver', 1799402416672, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ea00-426b-9fb6-1fbaf9bf81a9', 0, 'send', 'author', 1799402416856, NULL, NULL, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-cf9b-44c2-8fb2-68a54cb1a44e', '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'entry', 'cancelled', 1, 200000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402409883, "amountPaisa": 200000}', '2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c06d-41a8-854a-e037c25de36a', 15, '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', 17, 1799402410303, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-cab0-4507-a215-9d16c69fe986", "isEarlier": false}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-cab0-4507-a215-9d16c69fe986', '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'purchase', 'accepted', 1, 680000, '{"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-c08a-48a8-890d-fa7fe40a4249/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402408624, "totalPaisa": 680000, "discountPaisa": 0}', '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', 18, '2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c06d-41a8-854a-e037c25de36a', 16, 1799402410303, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-cf9b-44c2-8fb2-68a54cb1a44e", "isEarlier": false}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-d23f-4c88-bea6-1db7b4dee42e', '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'correction', 'accepted', 1, 660000, '{"date": "2027-01-08", "kind": "correction", "after": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-c08a-48a8-890d-fa7fe40a4249/50000/sack", "baseUnit": "kg", "totalPaisa": 660000, "unitPricePaisa": 330000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402408624, "totalPaisa": 660000, "discountPaisa": 0}, "before": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-c08a-48a8-890d-fa7fe40a4249/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402408624, "totalPaisa": 680000, "discountPaisa": 0}, "direction": "gave", "correctsId": "01a2f4bd-cab0-4507-a215-9d16c69fe986", "occurredAt": 1799402410561, "amountPaisa": 20000}', '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', 23, '2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c06d-41a8-854a-e037c25de36a', 21, 1799402411189, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-d703-428c-8ab4-8b272a9356d0', '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402411779, "amountPaisa": 50000}', '2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c06d-41a8-854a-e037c25de36a', 27, '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', 29, 1799402412615, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-d6f1-4ac7-a57a-9d36a1af31b8", "isShared": true}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-d6f1-4ac7-a57a-9d36a1af31b8', '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "gave", "occurredAt": 1799402411761, "amountPaisa": 50000}', '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', 31, '2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c06d-41a8-854a-e037c25de36a', 29, 1799402412897, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-ddc1-4872-838b-1af335b99d73', '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'order', 'promised', 1, 1320000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 4000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-c0de-44fb-805c-2153941486b5/1000/sack", "baseUnit": "sack", "totalPaisa": 1320000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402413513, "totalPaisa": 1320000, "discountPaisa": 0}', '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', 37, '2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c06d-41a8-854a-e037c25de36a', 35, 1799402413951, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-e0ab-44a1-a916-45b659293d99', '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'sale', 'accepted', 2, 660000, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-c0de-44fb-805c-2153941486b5/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-c08a-48a8-890d-fa7fe40a4249/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-ddc1-4872-838b-1af335b99d73", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402414251, "totalPaisa": 660000, "discountPaisa": 0}', '2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c06d-41a8-854a-e037c25de36a', 43, '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', 44, 1799402415021, '[{"parts": ["goods", "money"], "state": "suspected", "otherId": "01a2f4bd-cab0-4507-a215-9d16c69fe986", "isShared": true, "isAuthors": false}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-e96d-4b13-ac1d-e512b6c42f76', '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'order', 'promised', 1, 2310000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 7000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-c0de-44fb-805c-2153941486b5/1000/sack", "baseUnit": "sack", "totalPaisa": 2310000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-5", "occurredAt": 1799402416497, "totalPaisa": 2310000, "discountPaisa": 0}', '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', 66, '2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c06d-41a8-854a-e037c25de36a', 46, 1799402416672, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-ea00-426b-9fb6-1fbaf9bf81a9', '01a2f4bd-c100-4391-96d4-d9bd1cdf414d', 'sale', 'sent', 1, 330000, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 1000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-c0de-44fb-805c-2153941486b5/1000/sack", "baseUnit": "sack", "totalPaisa": 330000, "receiverKey": "01a2f4bd-c08a-48a8-890d-fa7fe40a4249/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-ddc1-4872-838b-1af335b99d73", "paidPaisa": 0, "receiptNo": "A-3", "occurredAt": 1799402416640, "totalPaisa": 330000, "discountPaisa": 0}', '2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '01a2f4bd-c06d-41a8-854a-e037c25de36a', 48, '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c06c-4ddb-a66a-37d1d96ebc81', 67, 1799402416856, NULL, NULL);
INSERT INTO public.rate_limits VALUES ('invitations:6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 1, 1799488806748);
INSERT INTO public.rate_limits VALUES ('new groups:6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 1, 1799488815632);
INSERT INTO public.sessions VALUES ('ubwMq4Gd1VAQZGpNqSSAchmY7IZbXziRgYaPAeuIUL0', '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 1799402405201, 'e2caa66b-65b1-4f73-b86f-63c417012223', NULL, 1799402405201);
INSERT INTO public.sessions VALUES ('HQhhWaB3G41X-qnNeLkpPa7up02DbQlCug545_KwvsU', '2f8b84c2-c3ea-4081-99ee-a539fe323f5e', 1799402405299, '8dd85886-bbd1-4ffe-b796-9d765d732aee', NULL, 1799402405299);
INSERT INTO public.sessions VALUES ('ZRnIYGp27EWoPSsxxVdolgGfSQc789FwtuJTLaw8K_s', '6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', 1799402415904, 'ebf52929-3f5b-4afe-b0b1-a61c51780d45', NULL, 1799402415904);
INSERT INTO public.statement_links VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '01a2f4bd-c075-457c-82fb-4b0de57a217e', 50, NULL, 1799402415576, 'OGWnBF38zM6FWC76SUeVcb', '01a2f4bd-c075-457c-82fb-9d6d11397e80', NULL, 1799402415576, false, NULL, NULL);
INSERT INTO public.users VALUES ('2f8b84c2-c3ea-4081-99ee-a539fe323f5e', '+8801700000032', 48, 1, 1799402405299, NULL, 1799402405299, 0);
INSERT INTO public.users VALUES ('6cb8a1f4-cc1d-4aa6-9d40-78583b5ea012', '+8801700000031', 68, 2, 1799402405201, NULL, 1799402415904, 0);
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
ALTER TABLE ONLY public.left_numbers
    ADD CONSTRAINT left_numbers_pkey PRIMARY KEY (id);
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
CREATE INDEX left_numbers_phone_index ON public.left_numbers USING btree (phone);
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
ALTER TABLE ONLY public.left_numbers
    ADD CONSTRAINT left_numbers_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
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
