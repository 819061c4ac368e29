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
INSERT INTO drizzle.__drizzle_migrations VALUES (3, '4ce7d3de0ce3d49a41d2bbdf3df3a29c8b5d3db8cf2e4d73ba72e8ebb705b51c', 1799401788862);
INSERT INTO public.conflicts VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 'f68f752f-4277-44be-8153-a8636b0ac68c', 62, NULL, 1799402403364, '{"type": "contact", "record": {"id": "01a2f4bd-ac32-406f-93d7-655e3fd3e2ec", "name": "Karim Mia", "type": "customer", "archived": false, "ownPrices": [{"itemKey": "01a2f4bd-ac33-413c-acdf-b23fe9a68b14/1000/kg", "pricePaisa": 7000}], "priceList": "wholesale", "updatedAt": 1799402403353, "creditLimitPaisa": 500000}}', false, '{name}', NULL);
INSERT INTO public.contacts VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', 2, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402400817, 'Haji', '+8801700000032', 'supplier', NULL, false, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.contacts VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac32-43c9-956c-061ef63d3563', 31, 'a7f7152d-f7b7-437c-88ef-6b34c19056df', 1799402402238, 'Rahim', '+8801700000031', 'customer', NULL, false, '{"fieldTimes": {"ownPrices": 1799402402238}}', NULL, '[{"itemKey": "01a2f4bd-ac3e-4890-9cff-240ef900a256/1000/sack", "pricePaisa": 330000}]', NULL, NULL);
INSERT INTO public.contacts VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac32-406f-93d7-655e3fd3e2ec', 61, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402403353, 'করিম ভাই', NULL, 'customer', NULL, false, '{"fieldTimes": {"name": 1799402403353, "ownPrices": 1799402402960, "priceList": 1799402402960, "creditLimitPaisa": 1799402402960}}', 'wholesale', '[{"itemKey": "01a2f4bd-ac33-413c-acdf-b23fe9a68b14/1000/kg", "pricePaisa": 7000}]', 500000, NULL);
INSERT INTO public.devices VALUES ('fb14357b-da49-449e-9367-1170babe287d', '5b20ff34-2583-4911-bd57-c0c05dc499d1', 12);
INSERT INTO public.devices VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 'f55aad2d-082d-4a4a-aeb3-fc860c807db5', 1);
INSERT INTO public.devices VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '195fb739-5bec-4e0c-88b8-2d2a8aa57cfd', 29);
INSERT INTO public.document_items VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac3a-4623-8323-2ef0029751c9', 0, '01a2f4bd-ac33-413c-acdf-b23fe9a68b14', NULL, NULL, NULL, 20000, NULL, NULL, NULL, 6600, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac3f-4eef-a717-47be3a4f44e7', 0, '01a2f4bd-ac3e-4890-9cff-240ef900a256', NULL, NULL, NULL, 30000, NULL, NULL, NULL, 325000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-add5-4035-93bd-5a33bb447d96', 0, '01a2f4bd-ac33-413c-acdf-b23fe9a68b14', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-add5-4035-93bd-5a33bb447d96', 0, '01a2f4bd-ac3e-4890-9cff-240ef900a256', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-ac33-413c-acdf-b23fe9a68b14/50000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-b249-44a9-b62c-0a4598f7fcdc', 0, '01a2f4bd-ac3e-4890-9cff-240ef900a256', 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b249-44a9-b62c-0a4598f7fcdc', 0, NULL, 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, '01a2f4bd-ac3e-4890-9cff-240ef900a256/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-b304-47bd-abb3-b05819e377dd', 0, '01a2f4bd-ac3e-4890-9cff-240ef900a256', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b304-47bd-abb3-b05819e377dd', 0, '01a2f4bd-ac33-413c-acdf-b23fe9a68b14', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-ac3e-4890-9cff-240ef900a256/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b48e-460e-8604-7a507c033c61', 0, '01a2f4bd-ac3d-41cd-ba76-37c59646860c', 'পাউরুটি', 'piece', 1000, 10000, NULL, 5000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12', NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b491-4a76-bb21-425a9ba9b0f4', 0, '01a2f4bd-ac33-413c-acdf-b23fe9a68b14', 'Rice', 'kg', 1000, 10000, NULL, 7000, 70000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b491-4a76-bb21-425a9ba9b0f4', 1, '01a2f4bd-ac3d-41cd-ba76-37c59646860c', 'পাউরুটি', 'piece', 1000, 4000, NULL, 6000, 24000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b493-43bf-8e0c-e31526e3c976', 0, '01a2f4bd-ac33-413c-acdf-b23fe9a68b14', 'Rice', 'kg', 1000, 25000, NULL, 7000, 175000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b494-4faf-b767-0201177d4167', 0, '01a2f4bd-ac33-413c-acdf-b23fe9a68b14', 'Rice', 'kg', NULL, 2000, NULL, NULL, 15000, NULL, NULL, NULL, 0, 'returned', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b67b-49dc-9d6c-43e5e038a109', 0, '01a2f4bd-ac33-413c-acdf-b23fe9a68b14', 'Rice', 'sack', 50000, 7000, NULL, 330000, 2310000, NULL, '01a2f4bd-ac3e-4890-9cff-240ef900a256/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-b67b-49dc-9d6c-43e5e038a109', 0, '01a2f4bd-ac3e-4890-9cff-240ef900a256', 'Rice', 'sack', 1000, 7000, NULL, 330000, 2310000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-b70c-430c-92a2-09f91bf26d50', 0, '01a2f4bd-ac3e-4890-9cff-240ef900a256', 'Rice', 'sack', 1000, 1000, NULL, 330000, 330000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac27-4b17-ad15-a10959b98f38', 6, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402400808, 'cashAdjustment', '2027-01-08', 1799402400808, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1000000, 'cash', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac2f-41bd-886d-dae3657f895e', 7, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402400816, 'cashAdjustment', '2027-01-08', 1799402400816, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 500000, 'mobile', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac3a-4623-8323-2ef0029751c9', 8, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402400826, 'count', '2027-01-08', 1799402400826, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac3f-4eef-a717-47be3a4f44e7', 5, 'a7f7152d-f7b7-437c-88ef-6b34c19056df', 1799402400831, 'count', '2027-01-08', 1799402400831, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ae97-49fa-bb8e-8099df70228e', 14, NULL, 1799402401523, 'entry', '2027-01-08', 1799402401431, NULL, true, '01a2f4bd-ac32-43c9-956c-061ef63d3563', NULL, NULL, NULL, '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'waiting', 'me', NULL, NULL, 'got', 200000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-add5-4035-93bd-5a33bb447d96', 21, NULL, 1799402401715, 'purchase', '2027-01-08', 1799402401238, NULL, false, '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', NULL, NULL, -480000, '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'accepted', 'me', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-af3c-434c-87c5-21db70831a14', -480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-add5-4035-93bd-5a33bb447d96', 19, NULL, 1799402401715, 'sale', '2027-01-08', 1799402401238, NULL, false, '01a2f4bd-ac32-43c9-956c-061ef63d3563', NULL, NULL, 480000, '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-af3c-434c-87c5-21db70831a14', 480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-af3c-434c-87c5-21db70831a14', 22, NULL, 1799402401715, 'correction', '2027-01-08', 1799402401601, NULL, false, '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', NULL, '01a2f4bd-add5-4035-93bd-5a33bb447d96', 20000, '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'accepted', 'me', NULL, NULL, 'gave', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-add5-4035-93bd-5a33bb447d96", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-ac33-413c-acdf-b23fe9a68b14", "totalPaisa": 680000, "unitPricePaisa": 340000}], "linkId": "01a2f4bd-ac40-4c70-9768-39386e61cbda", "deleted": false, "contactId": "01a2f4bd-ac31-4c78-80a0-b2a33ae7558a", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402401351, "occurredAt": 1799402401238, "recordedBy": "me", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-add5-4035-93bd-5a33bb447d96", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-ac33-413c-acdf-b23fe9a68b14", "totalPaisa": 660000, "unitPricePaisa": 330000}], "linkId": "01a2f4bd-ac40-4c70-9768-39386e61cbda", "deleted": false, "contactId": "01a2f4bd-ac31-4c78-80a0-b2a33ae7558a", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402401351, "occurredAt": 1799402401238, "recordedBy": "me", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-af3c-434c-87c5-21db70831a14', 20, NULL, 1799402401715, 'correction', '2027-01-08', 1799402401601, NULL, false, '01a2f4bd-ac32-43c9-956c-061ef63d3563', NULL, '01a2f4bd-add5-4035-93bd-5a33bb447d96', -20000, '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'accepted', 'partner', NULL, NULL, 'got', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-add5-4035-93bd-5a33bb447d96", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-ac3e-4890-9cff-240ef900a256", "totalPaisa": 680000, "partnerItem": "01a2f4bd-ac33-413c-acdf-b23fe9a68b14/50000/sack", "unitPricePaisa": 340000}], "linkId": "01a2f4bd-ac40-4c70-9768-39386e61cbda", "deleted": false, "contactId": "01a2f4bd-ac32-43c9-956c-061ef63d3563", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402401523, "occurredAt": 1799402401238, "recordedBy": "partner", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-add5-4035-93bd-5a33bb447d96", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-ac3e-4890-9cff-240ef900a256", "totalPaisa": 660000, "partnerItem": "01a2f4bd-ac33-413c-acdf-b23fe9a68b14/50000/sack", "unitPricePaisa": 330000}], "linkId": "01a2f4bd-ac40-4c70-9768-39386e61cbda", "deleted": false, "contactId": "01a2f4bd-ac32-43c9-956c-061ef63d3563", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402401523, "occurredAt": 1799402401238, "recordedBy": "partner", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-b000-4373-9305-adee65141470', 26, NULL, 1799402402031, 'entry', '2027-01-08', 1799402401793, NULL, false, '01a2f4bd-ac32-43c9-956c-061ef63d3563', NULL, NULL, -50000, '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'accepted', 'me', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b000-4373-9305-adee65141470', 28, NULL, 1799402402031, 'entry', '2027-01-08', 1799402401793, NULL, false, '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', NULL, NULL, 50000, '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'accepted', 'partner', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-afff-4459-bed1-f16e9676594c', 31, NULL, 1799402402165, 'entry', '2027-01-08', 1799402401791, NULL, false, '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', NULL, NULL, 50000, '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'accepted', 'me', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-afff-4459-bed1-f16e9676594c', 29, NULL, 1799402402165, 'entry', '2027-01-08', 1799402401791, NULL, false, '01a2f4bd-ac32-43c9-956c-061ef63d3563', NULL, NULL, -50000, '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'accepted', 'partner', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-b249-44a9-b62c-0a4598f7fcdc', 35, NULL, 1799402402517, 'saleOrder', '2027-01-08', 1799402402378, NULL, false, '01a2f4bd-ac32-43c9-956c-061ef63d3563', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-ac40-4c70-9768-39386e61cbda');
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b249-44a9-b62c-0a4598f7fcdc', 37, NULL, 1799402402517, 'purchaseOrder', '2027-01-08', 1799402402378, NULL, false, '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-ac40-4c70-9768-39386e61cbda');
INSERT INTO public.documents VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-b304-47bd-abb3-b05819e377dd', 42, NULL, 1799402402842, 'sale', '2027-01-08', 1799402402564, NULL, false, '01a2f4bd-ac32-43c9-956c-061ef63d3563', NULL, NULL, 560000, '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'accepted', 'me', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-b249-44a9-b62c-0a4598f7fcdc', '{}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b304-47bd-abb3-b05819e377dd', 43, NULL, 1799402402842, 'purchase', '2027-01-08', 1799402402564, NULL, false, '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', NULL, NULL, -560000, '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-b249-44a9-b62c-0a4598f7fcdc', NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b48e-460e-8604-7a507c033c61', 46, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402402958, 'purchase', '2027-01-08', 1799402402958, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-3', 0, 50000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b491-4a76-bb21-425a9ba9b0f4', 48, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402402961, 'sale', '2027-01-08', 1799402402961, NULL, false, '01a2f4bd-ac32-406f-93d7-655e3fd3e2ec', NULL, NULL, 44000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-4', 0, 94000, 50000, NULL, NULL, 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b493-43bf-8e0c-e31526e3c976', 49, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402402963, 'saleOrder', '2027-01-08', 1799402402963, NULL, false, '01a2f4bd-ac32-406f-93d7-655e3fd3e2ec', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-11', NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b494-4faf-b767-0201177d4167', 51, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402402965, 'saleReturn', '2027-01-08', 1799402402965, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, NULL, NULL, 15000, 15000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b496-4b2b-b9c9-9d6034f80d6d', 52, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402402966, 'transfer', '2027-01-08', 1799402402966, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 100000, 'mobile', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 2000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b67b-49dc-9d6c-43e5e038a109', 66, NULL, 1799402403631, 'purchaseOrder', '2027-01-08', 1799402403452, NULL, false, '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-ac40-4c70-9768-39386e61cbda');
INSERT INTO public.documents VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-b67b-49dc-9d6c-43e5e038a109', 46, NULL, 1799402403631, 'saleOrder', '2027-01-08', 1799402403452, NULL, false, '01a2f4bd-ac32-43c9-956c-061ef63d3563', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-ac40-4c70-9768-39386e61cbda');
INSERT INTO public.documents VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-b70c-430c-92a2-09f91bf26d50', 48, NULL, 1799402403686, 'sale', '2027-01-08', 1799402403596, NULL, false, '01a2f4bd-ac32-43c9-956c-061ef63d3563', NULL, NULL, NULL, '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'waiting', 'me', NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, 'A-3', 0, 330000, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-b249-44a9-b62c-0a4598f7fcdc', '{01a2f4bd-b304-47bd-abb3-b05819e377dd}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b7bf-47bb-a4d4-edf96603c3cb', 69, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402403776, 'entry', '2027-01-08', 1799402403776, NULL, false, '01a2f4bd-ac32-406f-93d7-655e3fd3e2ec', NULL, NULL, -10000, NULL, NULL, NULL, NULL, NULL, 'got', 10000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-b497-4a72-9e24-3505377b2dc0', '0e6d4915-8901-40c3-abc2-f5c83e24aefc', 'groupMember', '01a2f4bd-b499-49fc-95f8-97d010a37261', 55);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-b497-4a72-9e24-3505377b2dc0', '0e6d4915-8901-40c3-abc2-f5c83e24aefc', 'group', '01a2f4bd-b497-4a72-9e24-3505377b2dc0', 56);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-b497-4a72-9e24-3505377b2dc0', '0e6d4915-8901-40c3-abc2-f5c83e24aefc', 'groupMember', '01a2f4bd-b498-44c5-9814-ab134352ebd5', 57);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-b497-4a72-9e24-3505377b2dc0', '0e6d4915-8901-40c3-abc2-f5c83e24aefc', 'groupExpense', '01a2f4bd-b49a-4d72-a903-adf8daac771d', 59);
INSERT INTO public.group_edits VALUES ('01a2f4bd-b497-4a72-9e24-3505377b2dc0', '01a2f4bd-b49b-4def-872f-a249b2b79b39');
INSERT INTO public.group_expenses VALUES ('01a2f4bd-b49a-4d72-a903-adf8daac771d', '01a2f4bd-b497-4a72-9e24-3505377b2dc0', 'expense', '01a2f4bd-b498-44c5-9814-ab134352ebd5', 30000, 'equal', '2027-01-08', NULL, false, NULL, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402402969, NULL);
INSERT INTO public.group_members VALUES ('01a2f4bd-b499-49fc-95f8-97d010a37261', '01a2f4bd-b497-4a72-9e24-3505377b2dc0', 'Sumon', 'named', NULL, false, 1799402403113);
INSERT INTO public.group_members VALUES ('01a2f4bd-b498-44c5-9814-ab134352ebd5', '01a2f4bd-b497-4a72-9e24-3505377b2dc0', 'Rahim', 'joined', '+8801700000031', false, 1799402403113);
INSERT INTO public.group_memberships VALUES ('01a2f4bd-b498-44c5-9814-ab134352ebd5', '01a2f4bd-b497-4a72-9e24-3505377b2dc0', '01a2f4bd-b498-44c5-9814-ab134352ebd5', 'joined', 'Mess', NULL, '0e6d4915-8901-40c3-abc2-f5c83e24aefc', 53, 1799402403113);
INSERT INTO public.group_shares VALUES ('01a2f4bd-b49a-4d72-a903-adf8daac771d', '01a2f4bd-b498-44c5-9814-ab134352ebd5', 15000);
INSERT INTO public.group_shares VALUES ('01a2f4bd-b49a-4d72-a903-adf8daac771d', '01a2f4bd-b499-49fc-95f8-97d010a37261', 15000);
INSERT INTO public.groups VALUES ('01a2f4bd-b497-4a72-9e24-3505377b2dc0', 'Mess', '01a2f4bd-b498-44c5-9814-ab134352ebd5', 1799402403113);
INSERT INTO public.links VALUES ('01a2f4bd-ac40-4c70-9768-39386e61cbda', 'active', true, '0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', 11, '+8801700000032', 'fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac32-43c9-956c-061ef63d3563', 7, NULL, 1799402401160, '+8801700000031');
INSERT INTO public.mappings VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ae47-437e-bf93-880f33aaf477', 9, NULL, 1799402401351, '01a2f4bd-ac32-43c9-956c-061ef63d3563', '01a2f4bd-ac33-413c-acdf-b23fe9a68b14/50000/sack', 'Rice', 'sack', '01a2f4bd-ac3e-4890-9cff-240ef900a256', 1000, NULL, NULL);
INSERT INTO public.mappings VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-b41a-4b57-bc60-805853ecbe9b', 42, NULL, 1799402402842, '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', '01a2f4bd-ac3e-4890-9cff-240ef900a256/1000/sack', 'Rice', 'sack', '01a2f4bd-ac33-413c-acdf-b23fe9a68b14', 50000, NULL, NULL);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 8, 1799402400854);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 9, 1799402400920);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 1, 1799402400920);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 5, 1799402401097);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 11, 1799402401160);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 7, 1799402401160);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 13, 1799402401257);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 8, 1799402401257);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 15, 1799402401351);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 11, 1799402401351);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 16, 1799402401440);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 13, 1799402401440);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 18, 1799402401523);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 17, 1799402401523);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 20, 1799402401622);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 18, 1799402401622);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 23, 1799402401715);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 21, 1799402401715);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 24, 1799402401819);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 23, 1799402401819);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 26, 1799402401850);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 24, 1799402401850);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 27, 1799402401972);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 25, 1799402401972);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 29, 1799402402031);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 27, 1799402402031);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 30, 1799402402137);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 28, 1799402402137);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 32, 1799402402165);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 30, 1799402402165);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 31, 1799402402253);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 34, 1799402402394);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 32, 1799402402394);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 36, 1799402402498);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 34, 1799402402498);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 38, 1799402402517);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 36, 1799402402517);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 39, 1799402402598);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 38, 1799402402598);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 40, 1799402402757);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 39, 1799402402757);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 44, 1799402402842);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 43, 1799402402842);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 49, 1799402402977);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 50, 1799402402998);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 52, 1799402403077);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 57, 1799402403113);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 59, 1799402403165);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 60, 1799402403323);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 62, 1799402403364);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 64, 1799402403469);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 44, 1799402403469);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 65, 1799402403539);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 45, 1799402403539);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 67, 1799402403631);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 47, 1799402403631);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 68, 1799402403686);
INSERT INTO public.marks VALUES ('fb14357b-da49-449e-9367-1170babe287d', 49, 1799402403686);
INSERT INTO public.marks VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', 69, 1799402403812);
INSERT INTO public.products VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac33-413c-acdf-b23fe9a68b14', 4, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402400819, 'Rice', 'kg', 7500, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.products VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac3d-41cd-ba76-37c59646860c', 5, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402400829, 'পাউরুটি', 'piece', 6000, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, true, NULL);
INSERT INTO public.products VALUES ('fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac3e-4890-9cff-240ef900a256', 4, 'a7f7152d-f7b7-437c-88ef-6b34c19056df', 1799402400830, 'Rice', 'sack', 340000, NULL, NULL, NULL, NULL, NULL, '{}', true, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.profiles VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '0e6d4915-8901-40c3-abc2-f5c83e24aefc', 1, '9b83290a-c998-437a-92d4-dc4a9b91cdb3', 1799402400804, 'Rahim', 'রহিম স্টোর', 'en', false, NULL, 'Mirpur 10', NULL);
INSERT INTO public.profiles VALUES ('fb14357b-da49-449e-9367-1170babe287d', 'fb14357b-da49-449e-9367-1170babe287d', 2, 'a7f7152d-f7b7-437c-88ef-6b34c19056df', 1799402400806, 'Haji', NULL, 'en', true, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-add5-4035-93bd-5a33bb447d96', 0, 'send', 'author', 1799402401257, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-add5-4035-93bd-5a33bb447d96', 1, 'accept', 'receiver', 1799402401351, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ae97-49fa-bb8e-8099df70228e', 0, 'send', 'author', 1799402401440, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ae97-49fa-bb8e-8099df70228e', 1, 'merge', 'receiver', 1799402401523, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-af3c-434c-87c5-21db70831a14', 0, 'send', 'author', 1799402401622, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-af3c-434c-87c5-21db70831a14', 1, 'accept', 'receiver', 1799402401715, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b000-4373-9305-adee65141470', 0, 'send', 'author', 1799402401819, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-afff-4459-bed1-f16e9676594c', 0, 'send', 'author', 1799402401850, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b000-4373-9305-adee65141470', 1, 'accept', 'receiver', 1799402402031, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-afff-4459-bed1-f16e9676594c', 1, 'accept', 'receiver', 1799402402165, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b249-44a9-b62c-0a4598f7fcdc', 0, 'send', 'author', 1799402402394, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b249-44a9-b62c-0a4598f7fcdc', 1, 'promise', 'receiver', 1799402402498, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b249-44a9-b62c-0a4598f7fcdc', 2, 'promise', 'receiver', 1799402402517, NULL, NULL, NULL, '2027-01-10');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b304-47bd-abb3-b05819e377dd', 0, 'send', 'author', 1799402402598, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b304-47bd-abb3-b05819e377dd', 1, 'requestChange', 'receiver', 1799402402757, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ac3e-4890-9cff-240ef900a256/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-ac33-413c-acdf-b23fe9a68b14/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-b249-44a9-b62c-0a4598f7fcdc", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402402564, "totalPaisa": 660000, "discountPaisa": 0}', true, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b304-47bd-abb3-b05819e377dd', 2, 'revise', 'author', 1799402402842, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 3000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ac3e-4890-9cff-240ef900a256/1000/sack", "baseUnit": "sack", "totalPaisa": 990000, "receiverKey": "01a2f4bd-ac33-413c-acdf-b23fe9a68b14/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-b249-44a9-b62c-0a4598f7fcdc", "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402402564, "totalPaisa": 990000, "discountPaisa": 0}', NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b304-47bd-abb3-b05819e377dd', 3, 'agree', 'author', 1799402402842, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b67b-49dc-9d6c-43e5e038a109', 0, 'send', 'author', 1799402403469, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b67b-49dc-9d6c-43e5e038a109', 1, 'promise', 'receiver', 1799402403631, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b70c-430c-92a2-09f91bf26d50', 0, 'send', 'author', 1799402403686, NULL, NULL, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-ae97-49fa-bb8e-8099df70228e', '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'entry', 'cancelled', 1, 200000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402401431, "amountPaisa": 200000}', 'fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac32-43c9-956c-061ef63d3563', 15, '0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', 17, 1799402401523, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-add5-4035-93bd-5a33bb447d96"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-af3c-434c-87c5-21db70831a14', '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'correction', 'accepted', 1, 660000, '{"date": "2027-01-08", "kind": "correction", "after": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-ac33-413c-acdf-b23fe9a68b14/50000/sack", "baseUnit": "kg", "totalPaisa": 660000, "unitPricePaisa": 330000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402401238, "totalPaisa": 660000, "discountPaisa": 0}, "before": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-ac33-413c-acdf-b23fe9a68b14/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402401238, "totalPaisa": 680000, "discountPaisa": 0}, "direction": "gave", "correctsId": "01a2f4bd-add5-4035-93bd-5a33bb447d96", "occurredAt": 1799402401601, "amountPaisa": 20000}', '0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', 23, 'fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac32-43c9-956c-061ef63d3563', 21, 1799402401715, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b000-4373-9305-adee65141470', '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402401793, "amountPaisa": 50000}', 'fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac32-43c9-956c-061ef63d3563', 27, '0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', 29, 1799402402031, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-afff-4459-bed1-f16e9676594c"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-afff-4459-bed1-f16e9676594c', '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "gave", "occurredAt": 1799402401791, "amountPaisa": 50000}', '0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', 32, 'fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac32-43c9-956c-061ef63d3563', 30, 1799402402165, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-b000-4373-9305-adee65141470"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b249-44a9-b62c-0a4598f7fcdc', '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'order', 'promised', 1, 1320000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 4000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ac3e-4890-9cff-240ef900a256/1000/sack", "baseUnit": "sack", "totalPaisa": 1320000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402402378, "totalPaisa": 1320000, "discountPaisa": 0}', '0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', 38, 'fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac32-43c9-956c-061ef63d3563', 36, 1799402402517, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b304-47bd-abb3-b05819e377dd', '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'sale', 'accepted', 2, 660000, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ac3e-4890-9cff-240ef900a256/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-ac33-413c-acdf-b23fe9a68b14/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-b249-44a9-b62c-0a4598f7fcdc", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402402564, "totalPaisa": 660000, "discountPaisa": 0}', 'fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac32-43c9-956c-061ef63d3563', 43, '0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', 44, 1799402402842, '[{"parts": ["goods", "money"], "state": "suspected", "otherId": "01a2f4bd-add5-4035-93bd-5a33bb447d96", "isShared": true}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-add5-4035-93bd-5a33bb447d96', '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'purchase', 'accepted', 1, 680000, '{"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-ac33-413c-acdf-b23fe9a68b14/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402401238, "totalPaisa": 680000, "discountPaisa": 0}', '0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', 65, 'fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac32-43c9-956c-061ef63d3563', 45, 1799402403539, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-ae97-49fa-bb8e-8099df70228e"}, {"parts": [], "state": "separate", "otherId": "01a2f4bd-b304-47bd-abb3-b05819e377dd"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b67b-49dc-9d6c-43e5e038a109', '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'order', 'promised', 1, 2310000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 7000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ac3e-4890-9cff-240ef900a256/1000/sack", "baseUnit": "sack", "totalPaisa": 2310000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-5", "occurredAt": 1799402403452, "totalPaisa": 2310000, "discountPaisa": 0}', '0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', 67, 'fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac32-43c9-956c-061ef63d3563', 47, 1799402403631, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b70c-430c-92a2-09f91bf26d50', '01a2f4bd-ac40-4c70-9768-39386e61cbda', 'sale', 'sent', 1, 330000, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 1000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ac3e-4890-9cff-240ef900a256/1000/sack", "baseUnit": "sack", "totalPaisa": 330000, "receiverKey": "01a2f4bd-ac33-413c-acdf-b23fe9a68b14/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-b249-44a9-b62c-0a4598f7fcdc", "paidPaisa": 0, "receiptNo": "A-3", "occurredAt": 1799402403596, "totalPaisa": 330000, "discountPaisa": 0}', 'fb14357b-da49-449e-9367-1170babe287d', '01a2f4bd-ac32-43c9-956c-061ef63d3563', 49, '0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac31-4c78-80a0-b2a33ae7558a', 68, 1799402403686, NULL, NULL);
INSERT INTO public.rate_limits VALUES ('invitations:0e6d4915-8901-40c3-abc2-f5c83e24aefc', 1, 1799488800932);
INSERT INTO public.rate_limits VALUES ('new groups:0e6d4915-8901-40c3-abc2-f5c83e24aefc', 1, 1799488803115);
INSERT INTO public.sessions VALUES ('v4o0JiggmJZSUA4k85l0wIyty2MdxDjseucAAJZ7j1w', '0e6d4915-8901-40c3-abc2-f5c83e24aefc', 1799402400682, '8b48c9a9-ad68-446e-8fdb-ebdbd4e42f27', NULL, 1799402400682);
INSERT INTO public.sessions VALUES ('A9obbRGUByYKXGCMbHkbql3Y501KLTuin16jUnKBQfM', 'fb14357b-da49-449e-9367-1170babe287d', 1799402400725, 'd917d8bd-267f-4803-83a1-889bab575151', NULL, 1799402400725);
INSERT INTO public.sessions VALUES ('Q8Tpalm1-8r8nbmf4bCb-SzVPg4qySsOx9nCEoCmxE0', '0e6d4915-8901-40c3-abc2-f5c83e24aefc', 1799402403246, 'bae82fb6-fa1f-4498-9c48-f0ebdabe10bd', NULL, 1799402403246);
INSERT INTO public.statement_links VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '01a2f4bd-ac32-406f-93d7-7492eb450e8b', 50, NULL, 1799402402998, 'H5MOvIT1tH7sZAepTwKCDo', '01a2f4bd-ac32-406f-93d7-655e3fd3e2ec', NULL, 1799402402998, false, NULL);
INSERT INTO public.users VALUES ('fb14357b-da49-449e-9367-1170babe287d', '+8801700000032', 49, 1, 1799402400725, NULL, 1799402400725, 0);
INSERT INTO public.users VALUES ('0e6d4915-8901-40c3-abc2-f5c83e24aefc', '+8801700000031', 69, 2, 1799402400682, NULL, 1799402403246, 0);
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
