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
INSERT INTO public.conflicts VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '815688e3-6414-4369-bb3b-c803ec387fcf', 62, NULL, 1799402405224, '{"type": "contact", "record": {"id": "01a2f4bd-adfc-4c20-85f1-de63d3b83398", "name": "Karim Mia", "type": "customer", "archived": false, "ownPrices": [{"itemKey": "01a2f4bd-adfe-426b-82ba-c9fe247f439b/1000/kg", "pricePaisa": 7000}], "priceList": "wholesale", "updatedAt": 1799402405195, "creditLimitPaisa": 500000}}', false, '{name}', NULL);
INSERT INTO public.contacts VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', 2, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402401275, 'Haji', '+8801700000032', 'supplier', NULL, false, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.contacts VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', 31, 'ce049cd8-8c56-459e-b615-7084046e7fb8', 1799402403729, 'Rahim', '+8801700000031', 'customer', NULL, false, '{"fieldTimes": {"ownPrices": 1799402403729}}', NULL, '[{"itemKey": "01a2f4bd-ae05-494d-aca5-b73d356deca5/1000/sack", "pricePaisa": 330000}]', NULL, NULL);
INSERT INTO public.contacts VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfc-4c20-85f1-de63d3b83398', 61, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402405195, 'করিম ভাই', NULL, 'customer', NULL, false, '{"fieldTimes": {"name": 1799402405195, "ownPrices": 1799402404631, "priceList": 1799402404631, "creditLimitPaisa": 1799402404631}}', 'wholesale', '[{"itemKey": "01a2f4bd-adfe-426b-82ba-c9fe247f439b/1000/kg", "pricePaisa": 7000}]', 500000, NULL);
INSERT INTO public.devices VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 'dde725d0-1670-4369-8ef0-a0fabbd7e2b6', 12);
INSERT INTO public.devices VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '79d05b14-bc2c-4435-be40-869c641eb378', 1);
INSERT INTO public.devices VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '722e999b-e0f3-4c3c-a783-a6fd1aca0dac', 29);
INSERT INTO public.document_items VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adff-4409-9f7e-74a7d62a9b99', 0, '01a2f4bd-adfe-426b-82ba-c9fe247f439b', NULL, NULL, NULL, 20000, NULL, NULL, NULL, 6600, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-ae06-4162-8c8a-4328a6e8a76d', 0, '01a2f4bd-ae05-494d-aca5-b73d356deca5', NULL, NULL, NULL, 30000, NULL, NULL, NULL, 325000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-afe4-4b0d-a1ca-42678735a6fe', 0, '01a2f4bd-adfe-426b-82ba-c9fe247f439b', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-afe4-4b0d-a1ca-42678735a6fe', 0, '01a2f4bd-ae05-494d-aca5-b73d356deca5', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-adfe-426b-82ba-c9fe247f439b/50000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-b81a-4035-a0c5-450898c0a32d', 0, '01a2f4bd-ae05-494d-aca5-b73d356deca5', 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-b81a-4035-a0c5-450898c0a32d', 0, NULL, 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, '01a2f4bd-ae05-494d-aca5-b73d356deca5/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-b92a-4e5b-bc23-f3cbe02ea3e4', 0, '01a2f4bd-ae05-494d-aca5-b73d356deca5', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-b92a-4e5b-bc23-f3cbe02ea3e4', 0, '01a2f4bd-adfe-426b-82ba-c9fe247f439b', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-ae05-494d-aca5-b73d356deca5/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-bb0b-452e-9216-5b6ddb7225a7', 0, '01a2f4bd-ae03-428f-a561-ac334f1703ca', 'পাউরুটি', 'piece', 1000, 10000, NULL, 5000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12', NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-bb1c-4abe-ad68-dcdaaaae15bb', 0, '01a2f4bd-adfe-426b-82ba-c9fe247f439b', 'Rice', 'kg', 1000, 10000, NULL, 7000, 70000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-bb1c-4abe-ad68-dcdaaaae15bb', 1, '01a2f4bd-ae03-428f-a561-ac334f1703ca', 'পাউরুটি', 'piece', 1000, 4000, NULL, 6000, 24000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-bb1e-441a-a3e1-d3fc07701230', 0, '01a2f4bd-adfe-426b-82ba-c9fe247f439b', 'Rice', 'kg', 1000, 25000, NULL, 7000, 175000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-bb21-4111-916b-b5522e4c620e', 0, '01a2f4bd-adfe-426b-82ba-c9fe247f439b', 'Rice', 'kg', NULL, 2000, NULL, NULL, 15000, NULL, NULL, NULL, 0, 'returned', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-be87-40af-ba63-3cb5824314aa', 0, '01a2f4bd-adfe-426b-82ba-c9fe247f439b', 'Rice', 'sack', 50000, 7000, NULL, 330000, 2310000, NULL, '01a2f4bd-ae05-494d-aca5-b73d356deca5/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-be87-40af-ba63-3cb5824314aa', 0, '01a2f4bd-ae05-494d-aca5-b73d356deca5', 'Rice', 'sack', 1000, 7000, NULL, 330000, 2310000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-bf73-401d-9979-06845d6b7b66', 0, '01a2f4bd-ae05-494d-aca5-b73d356deca5', 'Rice', 'sack', 1000, 1000, NULL, 330000, 330000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adeb-4bd0-80a0-41ff7e387ebb', 6, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402401260, 'cashAdjustment', '2027-01-08', 1799402401260, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1000000, 'cash', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfa-4fad-b888-80840dc4c645', 7, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402401274, 'cashAdjustment', '2027-01-08', 1799402401274, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 500000, 'mobile', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adff-4409-9f7e-74a7d62a9b99', 8, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402401279, 'count', '2027-01-08', 1799402401279, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-ae06-4162-8c8a-4328a6e8a76d', 5, 'ce049cd8-8c56-459e-b615-7084046e7fb8', 1799402401286, 'count', '2027-01-08', 1799402401286, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-b177-4cc3-b54f-a7df42ec6f4b', 14, NULL, 1799402402299, 'entry', '2027-01-08', 1799402402167, NULL, true, '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', NULL, NULL, NULL, '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'waiting', 'me', NULL, NULL, 'got', 200000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-afe4-4b0d-a1ca-42678735a6fe', 21, NULL, 1799402402620, 'purchase', '2027-01-08', 1799402401765, NULL, false, '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', NULL, NULL, -480000, '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'accepted', 'me', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-b25e-4afe-abec-2df96aa15bf4', -480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-afe4-4b0d-a1ca-42678735a6fe', 19, NULL, 1799402402620, 'sale', '2027-01-08', 1799402401765, NULL, false, '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', NULL, NULL, 480000, '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-b25e-4afe-abec-2df96aa15bf4', 480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-b25e-4afe-abec-2df96aa15bf4', 22, NULL, 1799402402620, 'correction', '2027-01-08', 1799402402402, NULL, false, '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', NULL, '01a2f4bd-afe4-4b0d-a1ca-42678735a6fe', 20000, '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'accepted', 'me', NULL, NULL, 'gave', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-afe4-4b0d-a1ca-42678735a6fe", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-adfe-426b-82ba-c9fe247f439b", "totalPaisa": 680000, "unitPricePaisa": 340000}], "linkId": "01a2f4bd-ae09-4ee2-b25d-896272745b59", "deleted": false, "contactId": "01a2f4bd-adfb-4b7a-b731-35ef8d042ef2", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402402020, "occurredAt": 1799402401765, "recordedBy": "me", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-afe4-4b0d-a1ca-42678735a6fe", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-adfe-426b-82ba-c9fe247f439b", "totalPaisa": 660000, "unitPricePaisa": 330000}], "linkId": "01a2f4bd-ae09-4ee2-b25d-896272745b59", "deleted": false, "contactId": "01a2f4bd-adfb-4b7a-b731-35ef8d042ef2", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402402020, "occurredAt": 1799402401765, "recordedBy": "me", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-b25e-4afe-abec-2df96aa15bf4', 20, NULL, 1799402402620, 'correction', '2027-01-08', 1799402402402, NULL, false, '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', NULL, '01a2f4bd-afe4-4b0d-a1ca-42678735a6fe', -20000, '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'accepted', 'partner', NULL, NULL, 'got', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-afe4-4b0d-a1ca-42678735a6fe", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-ae05-494d-aca5-b73d356deca5", "totalPaisa": 680000, "partnerItem": "01a2f4bd-adfe-426b-82ba-c9fe247f439b/50000/sack", "unitPricePaisa": 340000}], "linkId": "01a2f4bd-ae09-4ee2-b25d-896272745b59", "deleted": false, "contactId": "01a2f4bd-adfb-47bb-b2cf-de3f5314b219", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402402299, "occurredAt": 1799402401765, "recordedBy": "partner", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-afe4-4b0d-a1ca-42678735a6fe", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-ae05-494d-aca5-b73d356deca5", "totalPaisa": 660000, "partnerItem": "01a2f4bd-adfe-426b-82ba-c9fe247f439b/50000/sack", "unitPricePaisa": 330000}], "linkId": "01a2f4bd-ae09-4ee2-b25d-896272745b59", "deleted": false, "contactId": "01a2f4bd-adfb-47bb-b2cf-de3f5314b219", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402402299, "occurredAt": 1799402401765, "recordedBy": "partner", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-b407-4275-b919-5f5e9ac7c8cf', 26, NULL, 1799402403403, 'entry', '2027-01-08', 1799402402823, NULL, false, '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', NULL, NULL, -50000, '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'accepted', 'me', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-b407-4275-b919-5f5e9ac7c8cf', 28, NULL, 1799402403403, 'entry', '2027-01-08', 1799402402823, NULL, false, '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', NULL, NULL, 50000, '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'accepted', 'partner', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-b405-4680-93a4-fc4bd73fd341', 31, NULL, 1799402403594, 'entry', '2027-01-08', 1799402402822, NULL, false, '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', NULL, NULL, 50000, '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'accepted', 'me', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-b405-4680-93a4-fc4bd73fd341', 29, NULL, 1799402403594, 'entry', '2027-01-08', 1799402402822, NULL, false, '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', NULL, NULL, -50000, '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'accepted', 'partner', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-b81a-4035-a0c5-450898c0a32d', 35, NULL, 1799402404070, 'saleOrder', '2027-01-08', 1799402403866, NULL, false, '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-ae09-4ee2-b25d-896272745b59');
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-b81a-4035-a0c5-450898c0a32d', 37, NULL, 1799402404070, 'purchaseOrder', '2027-01-08', 1799402403866, NULL, false, '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-ae09-4ee2-b25d-896272745b59');
INSERT INTO public.documents VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-b92a-4e5b-bc23-f3cbe02ea3e4', 42, NULL, 1799402404452, 'sale', '2027-01-08', 1799402404138, NULL, false, '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', NULL, NULL, 560000, '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'accepted', 'me', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-b81a-4035-a0c5-450898c0a32d', '{}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-b92a-4e5b-bc23-f3cbe02ea3e4', 43, NULL, 1799402404452, 'purchase', '2027-01-08', 1799402404138, NULL, false, '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', NULL, NULL, -560000, '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-b81a-4035-a0c5-450898c0a32d', NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-bb0b-452e-9216-5b6ddb7225a7', 46, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402404620, 'purchase', '2027-01-08', 1799402404620, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-3', 0, 50000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-bb1c-4abe-ad68-dcdaaaae15bb', 48, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402404636, 'sale', '2027-01-08', 1799402404636, NULL, false, '01a2f4bd-adfc-4c20-85f1-de63d3b83398', NULL, NULL, 44000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-4', 0, 94000, 50000, NULL, NULL, 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-bb1e-441a-a3e1-d3fc07701230', 49, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402404638, 'saleOrder', '2027-01-08', 1799402404638, NULL, false, '01a2f4bd-adfc-4c20-85f1-de63d3b83398', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-11', NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-bb21-4111-916b-b5522e4c620e', 51, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402404641, 'saleReturn', '2027-01-08', 1799402404641, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, NULL, NULL, 15000, 15000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-bb22-47ce-bc18-3a351da3bbfb', 52, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402404642, 'transfer', '2027-01-08', 1799402404642, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 100000, 'mobile', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 2000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-be87-40af-ba63-3cb5824314aa', 66, NULL, 1799402405812, 'purchaseOrder', '2027-01-08', 1799402405511, NULL, false, '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-ae09-4ee2-b25d-896272745b59');
INSERT INTO public.documents VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-be87-40af-ba63-3cb5824314aa', 46, NULL, 1799402405812, 'saleOrder', '2027-01-08', 1799402405511, NULL, false, '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-ae09-4ee2-b25d-896272745b59');
INSERT INTO public.documents VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-bf73-401d-9979-06845d6b7b66', 48, NULL, 1799402405875, 'sale', '2027-01-08', 1799402405772, NULL, false, '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', NULL, NULL, NULL, '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'waiting', 'me', NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, 'A-3', 0, 330000, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-b81a-4035-a0c5-450898c0a32d', '{01a2f4bd-b92a-4e5b-bc23-f3cbe02ea3e4}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-c0b3-4927-b16d-0b685370075c', 69, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402406067, 'entry', '2027-01-08', 1799402406067, NULL, false, '01a2f4bd-adfc-4c20-85f1-de63d3b83398', NULL, NULL, -10000, NULL, NULL, NULL, NULL, NULL, 'got', 10000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-bb23-4b4b-a621-ac3858e1e674', '82a79bb3-0877-451d-ad32-b44b41676eac', 'groupMember', '01a2f4bd-bb25-48d1-9b06-1b9e8b31f498', 55);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-bb23-4b4b-a621-ac3858e1e674', '82a79bb3-0877-451d-ad32-b44b41676eac', 'group', '01a2f4bd-bb23-4b4b-a621-ac3858e1e674', 56);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-bb23-4b4b-a621-ac3858e1e674', '82a79bb3-0877-451d-ad32-b44b41676eac', 'groupMember', '01a2f4bd-bb24-438a-99cc-4abc9bb0561e', 57);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-bb23-4b4b-a621-ac3858e1e674', '82a79bb3-0877-451d-ad32-b44b41676eac', 'groupExpense', '01a2f4bd-bb26-4d1d-961a-60ac6a104db7', 59);
INSERT INTO public.group_edits VALUES ('01a2f4bd-bb23-4b4b-a621-ac3858e1e674', '01a2f4bd-bb27-43bf-b86a-6353e2511d16');
INSERT INTO public.group_expenses VALUES ('01a2f4bd-bb26-4d1d-961a-60ac6a104db7', '01a2f4bd-bb23-4b4b-a621-ac3858e1e674', 'expense', '01a2f4bd-bb24-438a-99cc-4abc9bb0561e', 30000, 'equal', '2027-01-08', NULL, false, NULL, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402404645, NULL);
INSERT INTO public.group_members VALUES ('01a2f4bd-bb25-48d1-9b06-1b9e8b31f498', '01a2f4bd-bb23-4b4b-a621-ac3858e1e674', 'Sumon', 'named', NULL, false, 1799402404744);
INSERT INTO public.group_members VALUES ('01a2f4bd-bb24-438a-99cc-4abc9bb0561e', '01a2f4bd-bb23-4b4b-a621-ac3858e1e674', 'Rahim', 'joined', '+8801700000031', false, 1799402404744);
INSERT INTO public.group_memberships VALUES ('01a2f4bd-bb24-438a-99cc-4abc9bb0561e', '01a2f4bd-bb23-4b4b-a621-ac3858e1e674', '01a2f4bd-bb24-438a-99cc-4abc9bb0561e', 'joined', 'Mess', NULL, '82a79bb3-0877-451d-ad32-b44b41676eac', 53, 1799402404744);
INSERT INTO public.group_shares VALUES ('01a2f4bd-bb26-4d1d-961a-60ac6a104db7', '01a2f4bd-bb24-438a-99cc-4abc9bb0561e', 15000);
INSERT INTO public.group_shares VALUES ('01a2f4bd-bb26-4d1d-961a-60ac6a104db7', '01a2f4bd-bb25-48d1-9b06-1b9e8b31f498', 15000);
INSERT INTO public.groups VALUES ('01a2f4bd-bb23-4b4b-a621-ac3858e1e674', 'Mess', '01a2f4bd-bb24-438a-99cc-4abc9bb0561e', 1799402404744);
INSERT INTO public.links VALUES ('01a2f4bd-ae09-4ee2-b25d-896272745b59', 'active', true, '82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', 11, '+8801700000032', '6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', 7, NULL, 1799402401615, '+8801700000031');
INSERT INTO public.mappings VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-b0e4-456e-8695-db3eb03f5998', 9, NULL, 1799402402020, '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', '01a2f4bd-adfe-426b-82ba-c9fe247f439b/50000/sack', 'Rice', 'sack', '01a2f4bd-ae05-494d-aca5-b73d356deca5', 1000, NULL, NULL);
INSERT INTO public.mappings VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-ba64-46d3-a345-d3ceae91055f', 42, NULL, 1799402404452, '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', '01a2f4bd-ae05-494d-aca5-b73d356deca5/1000/sack', 'Rice', 'sack', '01a2f4bd-adfe-426b-82ba-c9fe247f439b', 50000, NULL, NULL);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 8, 1799402401312);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 9, 1799402401446);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 1, 1799402401446);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 5, 1799402401559);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 11, 1799402401615);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 7, 1799402401615);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 13, 1799402401807);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 8, 1799402401807);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 15, 1799402402020);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 11, 1799402402020);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 16, 1799402402185);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 13, 1799402402185);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 18, 1799402402299);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 17, 1799402402299);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 20, 1799402402455);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 18, 1799402402455);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 23, 1799402402620);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 21, 1799402402620);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 24, 1799402402877);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 23, 1799402402877);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 26, 1799402403047);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 24, 1799402403047);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 27, 1799402403284);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 25, 1799402403284);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 29, 1799402403403);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 27, 1799402403403);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 30, 1799402403525);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 28, 1799402403525);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 32, 1799402403594);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 30, 1799402403594);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 31, 1799402403753);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 34, 1799402403895);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 32, 1799402403895);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 36, 1799402404027);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 34, 1799402404027);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 38, 1799402404070);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 36, 1799402404070);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 39, 1799402404159);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 38, 1799402404159);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 40, 1799402404329);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 39, 1799402404329);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 44, 1799402404452);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 43, 1799402404452);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 49, 1799402404659);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 50, 1799402404686);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 52, 1799402404717);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 57, 1799402404744);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 59, 1799402404824);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 60, 1799402405141);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 62, 1799402405224);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 64, 1799402405555);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 44, 1799402405555);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 65, 1799402405677);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 45, 1799402405677);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 67, 1799402405812);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 47, 1799402405812);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 68, 1799402405875);
INSERT INTO public.marks VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', 49, 1799402405875);
INSERT INTO public.marks VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', 69, 1799402406122);
INSERT INTO public.products VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfe-426b-82ba-c9fe247f439b', 4, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402401278, 'Rice', 'kg', 7500, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.products VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-ae03-428f-a561-ac334f1703ca', 5, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402401284, 'পাউরুটি', 'piece', 6000, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, true, NULL);
INSERT INTO public.products VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-ae05-494d-aca5-b73d356deca5', 4, 'ce049cd8-8c56-459e-b615-7084046e7fb8', 1799402401285, 'Rice', 'sack', 340000, NULL, NULL, NULL, NULL, NULL, '{}', true, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.profiles VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '82a79bb3-0877-451d-ad32-b44b41676eac', 1, '687fbd98-bd0a-41f5-a8d6-ba309b00a9c8', 1799402401243, 'Rahim', 'রহিম স্টোর', 'en', false, NULL, 'Mirpur 10', NULL);
INSERT INTO public.profiles VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '6a1a3525-99f4-433f-ad1c-d4416b079dd1', 2, 'ce049cd8-8c56-459e-b615-7084046e7fb8', 1799402401258, 'Haji', NULL, 'en', true, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-afe4-4b0d-a1ca-42678735a6fe', 0, 'send', 'author', 1799402401807, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-afe4-4b0d-a1ca-42678735a6fe', 1, 'accept', 'receiver', 1799402402020, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b177-4cc3-b54f-a7df42ec6f4b', 0, 'send', 'author', 1799402402185, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b177-4cc3-b54f-a7df42ec6f4b', 1, 'merge', 'receiver', 1799402402299, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b25e-4afe-abec-2df96aa15bf4', 0, 'send', 'author', 1799402402455, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b25e-4afe-abec-2df96aa15bf4', 1, 'accept', 'receiver', 1799402402620, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b407-4275-b919-5f5e9ac7c8cf', 0, 'send', 'author', 1799402402877, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b405-4680-93a4-fc4bd73fd341', 0, 'send', 'author', 1799402403047, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b407-4275-b919-5f5e9ac7c8cf', 1, 'accept', 'receiver', 1799402403403, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b405-4680-93a4-fc4bd73fd341', 1, 'accept', 'receiver', 1799402403594, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b81a-4035-a0c5-450898c0a32d', 0, 'send', 'author', 1799402403895, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b81a-4035-a0c5-450898c0a32d', 1, 'promise', 'receiver', 1799402404027, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b81a-4035-a0c5-450898c0a32d', 2, 'promise', 'receiver', 1799402404070, NULL, NULL, NULL, '2027-01-10');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b92a-4e5b-bc23-f3cbe02ea3e4', 0, 'send', 'author', 1799402404159, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b92a-4e5b-bc23-f3cbe02ea3e4', 1, 'requestChange', 'receiver', 1799402404329, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ae05-494d-aca5-b73d356deca5/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-adfe-426b-82ba-c9fe247f439b/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-b81a-4035-a0c5-450898c0a32d", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402404138, "totalPaisa": 660000, "discountPaisa": 0}', true, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b92a-4e5b-bc23-f3cbe02ea3e4', 2, 'revise', 'author', 1799402404452, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 3000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ae05-494d-aca5-b73d356deca5/1000/sack", "baseUnit": "sack", "totalPaisa": 990000, "receiverKey": "01a2f4bd-adfe-426b-82ba-c9fe247f439b/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-b81a-4035-a0c5-450898c0a32d", "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402404138, "totalPaisa": 990000, "discountPaisa": 0}', NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b92a-4e5b-bc23-f3cbe02ea3e4', 3, 'agree', 'author', 1799402404452, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-be87-40af-ba63-3cb5824314aa', 0, 'send', 'author', 1799402405555, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-be87-40af-ba63-3cb5824314aa', 1, 'promise', 'receiver', 1799402405812, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bf73-401d-9979-06845d6b7b66', 0, 'send', 'author', 1799402405875, NULL, NULL, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b177-4cc3-b54f-a7df42ec6f4b', '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'entry', 'cancelled', 1, 200000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402402167, "amountPaisa": 200000}', '6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', 15, '82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', 17, 1799402402299, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-afe4-4b0d-a1ca-42678735a6fe"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b25e-4afe-abec-2df96aa15bf4', '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'correction', 'accepted', 1, 660000, '{"date": "2027-01-08", "kind": "correction", "after": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-adfe-426b-82ba-c9fe247f439b/50000/sack", "baseUnit": "kg", "totalPaisa": 660000, "unitPricePaisa": 330000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402401765, "totalPaisa": 660000, "discountPaisa": 0}, "before": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-adfe-426b-82ba-c9fe247f439b/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402401765, "totalPaisa": 680000, "discountPaisa": 0}, "direction": "gave", "correctsId": "01a2f4bd-afe4-4b0d-a1ca-42678735a6fe", "occurredAt": 1799402402402, "amountPaisa": 20000}', '82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', 23, '6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', 21, 1799402402620, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b407-4275-b919-5f5e9ac7c8cf', '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402402823, "amountPaisa": 50000}', '6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', 27, '82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', 29, 1799402403403, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-b405-4680-93a4-fc4bd73fd341"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b405-4680-93a4-fc4bd73fd341', '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "gave", "occurredAt": 1799402402822, "amountPaisa": 50000}', '82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', 32, '6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', 30, 1799402403594, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-b407-4275-b919-5f5e9ac7c8cf"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b81a-4035-a0c5-450898c0a32d', '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'order', 'promised', 1, 1320000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 4000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ae05-494d-aca5-b73d356deca5/1000/sack", "baseUnit": "sack", "totalPaisa": 1320000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402403866, "totalPaisa": 1320000, "discountPaisa": 0}', '82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', 38, '6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', 36, 1799402404070, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b92a-4e5b-bc23-f3cbe02ea3e4', '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'sale', 'accepted', 2, 660000, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ae05-494d-aca5-b73d356deca5/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-adfe-426b-82ba-c9fe247f439b/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-b81a-4035-a0c5-450898c0a32d", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402404138, "totalPaisa": 660000, "discountPaisa": 0}', '6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', 43, '82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', 44, 1799402404452, '[{"parts": ["goods", "money"], "state": "suspected", "otherId": "01a2f4bd-afe4-4b0d-a1ca-42678735a6fe", "isShared": true}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-afe4-4b0d-a1ca-42678735a6fe', '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'purchase', 'accepted', 1, 680000, '{"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-adfe-426b-82ba-c9fe247f439b/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402401765, "totalPaisa": 680000, "discountPaisa": 0}', '82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', 65, '6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', 45, 1799402405677, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-b177-4cc3-b54f-a7df42ec6f4b"}, {"parts": [], "state": "separate", "otherId": "01a2f4bd-b92a-4e5b-bc23-f3cbe02ea3e4"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-be87-40af-ba63-3cb5824314aa', '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'order', 'promised', 1, 2310000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 7000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ae05-494d-aca5-b73d356deca5/1000/sack", "baseUnit": "sack", "totalPaisa": 2310000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-5", "occurredAt": 1799402405511, "totalPaisa": 2310000, "discountPaisa": 0}', '82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', 67, '6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', 47, 1799402405812, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-bf73-401d-9979-06845d6b7b66', '01a2f4bd-ae09-4ee2-b25d-896272745b59', 'sale', 'sent', 1, 330000, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 1000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ae05-494d-aca5-b73d356deca5/1000/sack", "baseUnit": "sack", "totalPaisa": 330000, "receiverKey": "01a2f4bd-adfe-426b-82ba-c9fe247f439b/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-b81a-4035-a0c5-450898c0a32d", "paidPaisa": 0, "receiptNo": "A-3", "occurredAt": 1799402405772, "totalPaisa": 330000, "discountPaisa": 0}', '6a1a3525-99f4-433f-ad1c-d4416b079dd1', '01a2f4bd-adfb-47bb-b2cf-de3f5314b219', 49, '82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfb-4b7a-b731-35ef8d042ef2', 68, 1799402405875, NULL, NULL);
INSERT INTO public.rate_limits VALUES ('invitations:82a79bb3-0877-451d-ad32-b44b41676eac', 1, 1799488801456);
INSERT INTO public.rate_limits VALUES ('new groups:82a79bb3-0877-451d-ad32-b44b41676eac', 1, 1799488804754);
INSERT INTO public.sessions VALUES ('-F5KbGFKIGGJY1DtAd1-Yts0YfQ35qPb-nLjcRk4Jk8', '82a79bb3-0877-451d-ad32-b44b41676eac', 1799402400965, '36467f66-39c6-4e8e-bfcb-68d53ea6268b', NULL, 1799402400965);
INSERT INTO public.sessions VALUES ('-17_u5TOXtp8q4UOh9N9pASqyjxcDsEcRYaTkRBGb_8', '6a1a3525-99f4-433f-ad1c-d4416b079dd1', 1799402401083, '9ace939c-615e-4014-8e2a-a8e21358ccca', NULL, 1799402401083);
INSERT INTO public.sessions VALUES ('t0dYPS8BaqBYWp8_JKSpP5C3wRHh04rsm4YH4KfyAJs', '82a79bb3-0877-451d-ad32-b44b41676eac', 1799402404945, '9c521758-a9d3-40ab-9eea-44cabd2fde30', NULL, 1799402404945);
INSERT INTO public.statement_links VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '01a2f4bd-adfc-4c20-85f1-d3b250497d7a', 50, NULL, 1799402404686, 'mDw1cZfCXXfsTKGIvytCYF', '01a2f4bd-adfc-4c20-85f1-de63d3b83398', NULL, 1799402404686, false, NULL, NULL);
INSERT INTO public.users VALUES ('6a1a3525-99f4-433f-ad1c-d4416b079dd1', '+8801700000032', 49, 1, 1799402401083, NULL, 1799402401083, 0);
INSERT INTO public.users VALUES ('82a79bb3-0877-451d-ad32-b44b41676eac', '+8801700000031', 69, 2, 1799402400965, NULL, 1799402404945, 0);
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
