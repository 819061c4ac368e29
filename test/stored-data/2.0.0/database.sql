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
INSERT INTO public.conflicts VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 'f705ee06-da48-43f0-afa7-f586ad38e32b', 62, NULL, 1799402405664, '{"type": "contact", "record": {"id": "01a2f4bd-accb-4d21-aecc-e20c1485f85d", "name": "Karim Mia", "type": "customer", "archived": false, "ownPrices": [{"itemKey": "01a2f4bd-acee-44c2-a7b5-d42db6aca4b9/1000/kg", "pricePaisa": 7000}], "priceList": "wholesale", "updatedAt": 1799402405646, "creditLimitPaisa": 500000}}', false, '{name}', NULL);
INSERT INTO public.contacts VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', 2, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402400970, 'Haji', '+8801700000032', 'supplier', NULL, false, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.contacts VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', 31, '685f41c2-2322-44b0-ae95-e13ff65cb757', 1799402404014, 'Rahim', '+8801700000031', 'customer', NULL, false, '{"fieldTimes": {"ownPrices": 1799402404014}}', NULL, '[{"itemKey": "01a2f4bd-ad03-4548-b74a-84cc2b64fc8e/1000/sack", "pricePaisa": 330000}]', NULL, NULL);
INSERT INTO public.contacts VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-accb-4d21-aecc-e20c1485f85d', 61, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402405646, 'করিম ভাই', NULL, 'customer', NULL, false, '{"fieldTimes": {"name": 1799402405646, "ownPrices": 1799402405003, "priceList": 1799402405003, "creditLimitPaisa": 1799402405003}}', 'wholesale', '[{"itemKey": "01a2f4bd-acee-44c2-a7b5-d42db6aca4b9/1000/kg", "pricePaisa": 7000}]', 500000, NULL);
INSERT INTO public.devices VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '1730ecd0-3333-44a0-8666-34ec5e697651', 12);
INSERT INTO public.devices VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '07bc0170-9bd4-4753-9f74-6cc783618a04', 1);
INSERT INTO public.devices VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 'e77cc220-0219-4308-bfd8-0c3a4b2031d1', 29);
INSERT INTO public.document_items VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acef-43a2-b2f0-871696fac551', 0, '01a2f4bd-acee-44c2-a7b5-d42db6aca4b9', NULL, NULL, NULL, 20000, NULL, NULL, NULL, 6600, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-ad04-4df7-b3cd-c7302cbac013', 0, '01a2f4bd-ad03-4548-b74a-84cc2b64fc8e', NULL, NULL, NULL, 30000, NULL, NULL, NULL, 325000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-b08e-4ca8-8211-0a2af7822bfe', 0, '01a2f4bd-acee-44c2-a7b5-d42db6aca4b9', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-b08e-4ca8-8211-0a2af7822bfe', 0, '01a2f4bd-ad03-4548-b74a-84cc2b64fc8e', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-acee-44c2-a7b5-d42db6aca4b9/50000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d', 0, '01a2f4bd-ad03-4548-b74a-84cc2b64fc8e', 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d', 0, NULL, 'Rice', 'sack', 1000, 4000, NULL, 330000, 1320000, NULL, '01a2f4bd-ad03-4548-b74a-84cc2b64fc8e/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-ba5b-4d3a-8afb-027f01730ecb', 0, '01a2f4bd-ad03-4548-b74a-84cc2b64fc8e', 'Rice', 'sack', 1000, 2000, NULL, 330000, 660000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-ba5b-4d3a-8afb-027f01730ecb', 0, '01a2f4bd-acee-44c2-a7b5-d42db6aca4b9', 'Rice', 'sack', 50000, 2000, NULL, 330000, 660000, NULL, '01a2f4bd-ad03-4548-b74a-84cc2b64fc8e/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-bc84-4012-a6dc-f09a94f53a9d', 0, '01a2f4bd-ad02-4981-a30f-76fb38cd53ef', 'পাউরুটি', 'piece', 1000, 10000, NULL, 5000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-12', NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-bc94-46ef-8d97-c8dea52f8ce5', 0, '01a2f4bd-acee-44c2-a7b5-d42db6aca4b9', 'Rice', 'kg', 1000, 10000, NULL, 7000, 70000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-bc94-46ef-8d97-c8dea52f8ce5', 1, '01a2f4bd-ad02-4981-a30f-76fb38cd53ef', 'পাউরুটি', 'piece', 1000, 4000, NULL, 6000, 24000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-bc96-47f5-b77c-0e0019e69c19', 0, '01a2f4bd-acee-44c2-a7b5-d42db6aca4b9', 'Rice', 'kg', 1000, 25000, NULL, 7000, 175000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-bca5-4211-bfbe-11c34088a55c', 0, '01a2f4bd-acee-44c2-a7b5-d42db6aca4b9', 'Rice', 'kg', NULL, 2000, NULL, NULL, 15000, NULL, NULL, NULL, 0, 'returned', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-bfe4-408f-99ac-ec2de4dfbf77', 0, '01a2f4bd-acee-44c2-a7b5-d42db6aca4b9', 'Rice', 'sack', 50000, 7000, NULL, 330000, 2310000, NULL, '01a2f4bd-ad03-4548-b74a-84cc2b64fc8e/1000/sack', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-bfe4-408f-99ac-ec2de4dfbf77', 0, '01a2f4bd-ad03-4548-b74a-84cc2b64fc8e', 'Rice', 'sack', 1000, 7000, NULL, 330000, 2310000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.document_items VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-c0de-48e2-a38d-3a183f962a80', 0, '01a2f4bd-ad03-4548-b74a-84cc2b64fc8e', 'Rice', 'sack', 1000, 1000, NULL, 330000, 330000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acab-4cb9-bdec-89373a968cfe', 6, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402400939, 'cashAdjustment', '2027-01-08', 1799402400939, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 1000000, 'cash', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acb4-4276-abc1-5f81b2c460e2', 7, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402400969, 'cashAdjustment', '2027-01-08', 1799402400969, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 500000, 'mobile', 'opening', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acef-43a2-b2f0-871696fac551', 8, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402401006, 'count', '2027-01-08', 1799402401006, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-ad04-4df7-b3cd-c7302cbac013', 5, '685f41c2-2322-44b0-ae95-e13ff65cb757', 1799402401028, 'count', '2027-01-08', 1799402401028, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-b2a9-4d16-8f9d-f65fab4a1313', 14, NULL, 1799402402637, 'entry', '2027-01-08', 1799402402473, NULL, true, '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', NULL, NULL, NULL, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'waiting', 'me', NULL, NULL, 'got', 200000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-b08e-4ca8-8211-0a2af7822bfe', 21, NULL, 1799402403076, 'purchase', '2027-01-08', 1799402401935, NULL, false, '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', NULL, NULL, -480000, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'accepted', 'me', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-b3d5-400a-a00b-148a386bb1ea', -480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-b08e-4ca8-8211-0a2af7822bfe', 19, NULL, 1799402403076, 'sale', '2027-01-08', 1799402401935, NULL, false, '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', NULL, NULL, 480000, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-1', 0, 660000, 200000, NULL, NULL, NULL, '01a2f4bd-b3d5-400a-a00b-148a386bb1ea', 480000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-b3d5-400a-a00b-148a386bb1ea', 22, NULL, 1799402403076, 'correction', '2027-01-08', 1799402402775, NULL, false, '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', NULL, '01a2f4bd-b08e-4ca8-8211-0a2af7822bfe', 20000, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'accepted', 'me', NULL, NULL, 'gave', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-b08e-4ca8-8211-0a2af7822bfe", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-acee-44c2-a7b5-d42db6aca4b9", "totalPaisa": 680000, "unitPricePaisa": 340000}], "linkId": "01a2f4bd-ad2f-45cc-9b07-291fb0e8da44", "deleted": false, "contactId": "01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402402329, "occurredAt": 1799402401935, "recordedBy": "me", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-b08e-4ca8-8211-0a2af7822bfe", "date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "productId": "01a2f4bd-acee-44c2-a7b5-d42db6aca4b9", "totalPaisa": 660000, "unitPricePaisa": 330000}], "linkId": "01a2f4bd-ad2f-45cc-9b07-291fb0e8da44", "deleted": false, "contactId": "01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402402329, "occurredAt": 1799402401935, "recordedBy": "me", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-b3d5-400a-a00b-148a386bb1ea', 20, NULL, 1799402403076, 'correction', '2027-01-08', 1799402402775, NULL, false, '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', NULL, '01a2f4bd-b08e-4ca8-8211-0a2af7822bfe', -20000, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'accepted', 'partner', NULL, NULL, 'got', 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '{"id": "01a2f4bd-b08e-4ca8-8211-0a2af7822bfe", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-ad03-4548-b74a-84cc2b64fc8e", "totalPaisa": 680000, "partnerItem": "01a2f4bd-acee-44c2-a7b5-d42db6aca4b9/50000/sack", "unitPricePaisa": 340000}], "linkId": "01a2f4bd-ad2f-45cc-9b07-291fb0e8da44", "deleted": false, "contactId": "01a2f4bd-accb-41be-9351-bfa27d9eb6e7", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402402637, "occurredAt": 1799402401935, "recordedBy": "partner", "totalPaisa": 680000, "discountPaisa": 0}', '{"id": "01a2f4bd-b08e-4ca8-8211-0a2af7822bfe", "date": "2027-01-08", "kind": "sale", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "productId": "01a2f4bd-ad03-4548-b74a-84cc2b64fc8e", "totalPaisa": 660000, "partnerItem": "01a2f4bd-acee-44c2-a7b5-d42db6aca4b9/50000/sack", "unitPricePaisa": 330000}], "linkId": "01a2f4bd-ad2f-45cc-9b07-291fb0e8da44", "deleted": false, "contactId": "01a2f4bd-accb-41be-9351-bfa27d9eb6e7", "linkState": "accepted", "paidPaisa": 200000, "receiptNo": "A-1", "updatedAt": 1799402402637, "occurredAt": 1799402401935, "recordedBy": "partner", "totalPaisa": 660000, "discountPaisa": 0}', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-b5bf-452c-8159-1abb9aecb98d', 26, NULL, 1799402403618, 'entry', '2027-01-08', 1799402403263, NULL, false, '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', NULL, NULL, -50000, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'accepted', 'me', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-b5bf-452c-8159-1abb9aecb98d', 28, NULL, 1799402403618, 'entry', '2027-01-08', 1799402403263, NULL, false, '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', NULL, NULL, 50000, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'accepted', 'partner', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-b5be-4c79-b21b-7e03b28d0f7c', 31, NULL, 1799402403877, 'entry', '2027-01-08', 1799402403262, NULL, false, '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', NULL, NULL, 50000, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'accepted', 'me', NULL, NULL, 'gave', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-b5be-4c79-b21b-7e03b28d0f7c', 29, NULL, 1799402403877, 'entry', '2027-01-08', 1799402403262, NULL, false, '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', NULL, NULL, -50000, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'accepted', 'partner', NULL, NULL, 'got', 50000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d', 35, NULL, 1799402404371, 'saleOrder', '2027-01-08', 1799402404156, NULL, false, '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44');
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d', 37, NULL, 1799402404371, 'purchaseOrder', '2027-01-08', 1799402404156, NULL, false, '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-10', NULL, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44');
INSERT INTO public.documents VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-ba5b-4d3a-8afb-027f01730ecb', 42, NULL, 1799402404773, 'sale', '2027-01-08', 1799402404443, NULL, false, '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', NULL, NULL, 560000, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'accepted', 'me', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d', '{}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-ba5b-4d3a-8afb-027f01730ecb', 43, NULL, 1799402404773, 'purchase', '2027-01-08', 1799402404443, NULL, false, '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', NULL, NULL, -560000, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-2', 0, 660000, 100000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d', NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-bc84-4012-a6dc-f09a94f53a9d', 46, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402404996, 'purchase', '2027-01-08', 1799402404996, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, 'A-3', 0, 50000, 50000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-bc94-46ef-8d97-c8dea52f8ce5', 48, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402405012, 'sale', '2027-01-08', 1799402405012, NULL, false, '01a2f4bd-accb-4d21-aecc-e20c1485f85d', NULL, NULL, 44000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'mobile', NULL, NULL, NULL, NULL, 'A-4', 0, 94000, 50000, NULL, NULL, 20000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-bc96-47f5-b77c-0e0019e69c19', 49, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402405014, 'saleOrder', '2027-01-08', 1799402405014, NULL, false, '01a2f4bd-accb-4d21-aecc-e20c1485f85d', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-11', NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-bca5-4211-bfbe-11c34088a55c', 51, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402405029, 'saleReturn', '2027-01-08', 1799402405029, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, NULL, NULL, 15000, 15000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-bca7-4ab3-93fa-e5326d6cc399', 52, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402405031, 'transfer', '2027-01-08', 1799402405031, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 100000, 'mobile', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 2000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-bfe4-408f-99ac-ec2de4dfbf77', 66, NULL, 1799402406122, 'purchaseOrder', '2027-01-08', 1799402405861, NULL, false, '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44');
INSERT INTO public.documents VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-bfe4-408f-99ac-ec2de4dfbf77', 46, NULL, 1799402406122, 'saleOrder', '2027-01-08', 1799402405861, NULL, false, '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-09', NULL, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44');
INSERT INTO public.documents VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-c0de-48e2-a38d-3a183f962a80', 48, NULL, 1799402406154, 'sale', '2027-01-08', 1799402406110, NULL, false, '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', NULL, NULL, NULL, '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'waiting', 'me', NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, 'A-3', 0, 330000, 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d', '{01a2f4bd-ba5b-4d3a-8afb-027f01730ecb}', NULL, NULL, NULL);
INSERT INTO public.documents VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-c186-4b57-83da-9086936e7e6b', 69, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402406278, 'entry', '2027-01-08', 1799402406278, NULL, false, '01a2f4bd-accb-4d21-aecc-e20c1485f85d', NULL, NULL, -10000, NULL, NULL, NULL, NULL, NULL, 'got', 10000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-bca8-483f-ac59-601d5172c10c', 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 'groupMember', '01a2f4bd-bcaa-4eab-b865-396f2fc78d8c', 55);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-bca8-483f-ac59-601d5172c10c', 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 'group', '01a2f4bd-bca8-483f-ac59-601d5172c10c', 56);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-bca8-483f-ac59-601d5172c10c', 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 'groupMember', '01a2f4bd-bca9-4513-b98a-3c5eba3e8eb0', 57);
INSERT INTO public.group_deliveries VALUES ('01a2f4bd-bca8-483f-ac59-601d5172c10c', 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 'groupExpense', '01a2f4bd-bcb2-4078-a48a-7756ddba0ccf', 59);
INSERT INTO public.group_edits VALUES ('01a2f4bd-bca8-483f-ac59-601d5172c10c', '01a2f4bd-bcb3-4935-adf1-0c6aa0e81c5a');
INSERT INTO public.group_expenses VALUES ('01a2f4bd-bcb2-4078-a48a-7756ddba0ccf', '01a2f4bd-bca8-483f-ac59-601d5172c10c', 'expense', '01a2f4bd-bca9-4513-b98a-3c5eba3e8eb0', 30000, 'equal', '2027-01-08', NULL, false, NULL, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402405042, NULL);
INSERT INTO public.group_members VALUES ('01a2f4bd-bcaa-4eab-b865-396f2fc78d8c', '01a2f4bd-bca8-483f-ac59-601d5172c10c', 'Sumon', 'named', NULL, false, 1799402405202);
INSERT INTO public.group_members VALUES ('01a2f4bd-bca9-4513-b98a-3c5eba3e8eb0', '01a2f4bd-bca8-483f-ac59-601d5172c10c', 'Rahim', 'joined', '+8801700000031', false, 1799402405202);
INSERT INTO public.group_memberships VALUES ('01a2f4bd-bca9-4513-b98a-3c5eba3e8eb0', '01a2f4bd-bca8-483f-ac59-601d5172c10c', '01a2f4bd-bca9-4513-b98a-3c5eba3e8eb0', 'joined', 'Mess', NULL, 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 53, 1799402405202);
INSERT INTO public.group_shares VALUES ('01a2f4bd-bcb2-4078-a48a-7756ddba0ccf', '01a2f4bd-bca9-4513-b98a-3c5eba3e8eb0', 15000);
INSERT INTO public.group_shares VALUES ('01a2f4bd-bcb2-4078-a48a-7756ddba0ccf', '01a2f4bd-bcaa-4eab-b865-396f2fc78d8c', 15000);
INSERT INTO public.groups VALUES ('01a2f4bd-bca8-483f-ac59-601d5172c10c', 'Mess', '01a2f4bd-bca9-4513-b98a-3c5eba3e8eb0', 1799402405202);
INSERT INTO public.links VALUES ('01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'active', true, 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', 11, '+8801700000032', 'ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', 7, NULL, 1799402401698, '+8801700000031');
INSERT INTO public.mappings VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-b219-4718-98d4-e5df64b22a0d', 9, NULL, 1799402402329, '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', '01a2f4bd-acee-44c2-a7b5-d42db6aca4b9/50000/sack', 'Rice', 'sack', '01a2f4bd-ad03-4548-b74a-84cc2b64fc8e', 1000, NULL, NULL);
INSERT INTO public.mappings VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-bba5-4b1a-91c1-8f825db6296f', 42, NULL, 1799402404773, '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', '01a2f4bd-ad03-4548-b74a-84cc2b64fc8e/1000/sack', 'Rice', 'sack', '01a2f4bd-acee-44c2-a7b5-d42db6aca4b9', 50000, NULL, NULL);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 8, 1799402401119);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 9, 1799402401436);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 1, 1799402401436);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 5, 1799402401568);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 11, 1799402401698);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 7, 1799402401698);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 13, 1799402401989);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 8, 1799402401989);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 15, 1799402402329);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 11, 1799402402329);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 16, 1799402402501);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 13, 1799402402501);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 18, 1799402402637);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 17, 1799402402637);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 20, 1799402402851);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 18, 1799402402851);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 23, 1799402403076);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 21, 1799402403076);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 24, 1799402403300);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 23, 1799402403300);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 26, 1799402403403);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 24, 1799402403403);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 27, 1799402403521);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 25, 1799402403521);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 29, 1799402403618);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 27, 1799402403618);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 30, 1799402403773);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 28, 1799402403773);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 32, 1799402403877);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 30, 1799402403877);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 31, 1799402404045);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 34, 1799402404217);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 32, 1799402404217);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 36, 1799402404329);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 34, 1799402404329);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 38, 1799402404371);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 36, 1799402404371);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 39, 1799402404459);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 38, 1799402404459);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 40, 1799402404656);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 39, 1799402404656);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 44, 1799402404773);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 43, 1799402404773);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 49, 1799402405065);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 50, 1799402405133);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 52, 1799402405165);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 57, 1799402405202);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 59, 1799402405282);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 60, 1799402405608);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 62, 1799402405664);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 64, 1799402405890);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 44, 1799402405890);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 65, 1799402406030);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 45, 1799402406030);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 67, 1799402406122);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 47, 1799402406122);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 68, 1799402406154);
INSERT INTO public.marks VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 49, 1799402406154);
INSERT INTO public.marks VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 69, 1799402406363);
INSERT INTO public.products VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acee-44c2-a7b5-d42db6aca4b9', 4, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402401006, 'Rice', 'kg', 7500, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.products VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-ad02-4981-a30f-76fb38cd53ef', 5, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402401026, 'পাউরুটি', 'piece', 6000, NULL, NULL, NULL, NULL, NULL, '{}', false, false, NULL, NULL, NULL, NULL, true, NULL);
INSERT INTO public.products VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-ad03-4548-b74a-84cc2b64fc8e', 4, '685f41c2-2322-44b0-ae95-e13ff65cb757', 1799402401027, 'Rice', 'sack', 340000, NULL, NULL, NULL, NULL, NULL, '{}', true, false, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.profiles VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 1, 'b50a89e2-c4cd-4be0-b48d-911154d8f7b0', 1799402400933, 'Rahim', 'রহিম স্টোর', 'en', false, NULL, 'Mirpur 10', NULL);
INSERT INTO public.profiles VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', 'ff08882b-937c-4ed8-8be5-0a566aa64139', 2, '685f41c2-2322-44b0-ae95-e13ff65cb757', 1799402400935, 'Haji', NULL, 'en', true, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b08e-4ca8-8211-0a2af7822bfe', 0, 'send', 'author', 1799402401989, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b08e-4ca8-8211-0a2af7822bfe', 1, 'accept', 'receiver', 1799402402329, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b2a9-4d16-8f9d-f65fab4a1313', 0, 'send', 'author', 1799402402501, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b2a9-4d16-8f9d-f65fab4a1313', 1, 'merge', 'receiver', 1799402402637, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b3d5-400a-a00b-148a386bb1ea', 0, 'send', 'author', 1799402402851, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b3d5-400a-a00b-148a386bb1ea', 1, 'accept', 'receiver', 1799402403076, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b5bf-452c-8159-1abb9aecb98d', 0, 'send', 'author', 1799402403300, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b5be-4c79-b21b-7e03b28d0f7c', 0, 'send', 'author', 1799402403403, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b5bf-452c-8159-1abb9aecb98d', 1, 'accept', 'receiver', 1799402403618, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b5be-4c79-b21b-7e03b28d0f7c', 1, 'accept', 'receiver', 1799402403877, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d', 0, 'send', 'author', 1799402404217, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d', 1, 'promise', 'receiver', 1799402404329, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d', 2, 'promise', 'receiver', 1799402404371, NULL, NULL, NULL, '2027-01-10');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ba5b-4d3a-8afb-027f01730ecb', 0, 'send', 'author', 1799402404459, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ba5b-4d3a-8afb-027f01730ecb', 1, 'requestChange', 'receiver', 1799402404656, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ad03-4548-b74a-84cc2b64fc8e/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-acee-44c2-a7b5-d42db6aca4b9/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402404443, "totalPaisa": 660000, "discountPaisa": 0}', true, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ba5b-4d3a-8afb-027f01730ecb', 2, 'revise', 'author', 1799402404773, NULL, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 3000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ad03-4548-b74a-84cc2b64fc8e/1000/sack", "baseUnit": "sack", "totalPaisa": 990000, "receiverKey": "01a2f4bd-acee-44c2-a7b5-d42db6aca4b9/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d", "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402404443, "totalPaisa": 990000, "discountPaisa": 0}', NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-ba5b-4d3a-8afb-027f01730ecb', 3, 'agree', 'author', 1799402404773, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bfe4-408f-99ac-ec2de4dfbf77', 0, 'send', 'author', 1799402405890, NULL, NULL, NULL, NULL);
INSERT INTO public.proposal_events VALUES ('01a2f4bd-bfe4-408f-99ac-ec2de4dfbf77', 1, 'promise', 'receiver', 1799402406122, NULL, NULL, NULL, '2027-01-09');
INSERT INTO public.proposal_events VALUES ('01a2f4bd-c0de-48e2-a38d-3a183f962a80', 0, 'send', 'author', 1799402406154, NULL, NULL, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b2a9-4d16-8f9d-f65fab4a1313', '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'entry', 'cancelled', 1, 200000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402402473, "amountPaisa": 200000}', 'ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', 15, 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', 17, 1799402402637, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-b08e-4ca8-8211-0a2af7822bfe"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b3d5-400a-a00b-148a386bb1ea', '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'correction', 'accepted', 1, 660000, '{"date": "2027-01-08", "kind": "correction", "after": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-acee-44c2-a7b5-d42db6aca4b9/50000/sack", "baseUnit": "kg", "totalPaisa": 660000, "unitPricePaisa": 330000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402401935, "totalPaisa": 660000, "discountPaisa": 0}, "before": {"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-acee-44c2-a7b5-d42db6aca4b9/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402401935, "totalPaisa": 680000, "discountPaisa": 0}, "direction": "gave", "correctsId": "01a2f4bd-b08e-4ca8-8211-0a2af7822bfe", "occurredAt": 1799402402775, "amountPaisa": 20000}', 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', 23, 'ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', 21, 1799402403076, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b5bf-452c-8159-1abb9aecb98d', '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "got", "occurredAt": 1799402403263, "amountPaisa": 50000}', 'ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', 27, 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', 29, 1799402403618, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-b5be-4c79-b21b-7e03b28d0f7c"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b5be-4c79-b21b-7e03b28d0f7c', '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'entry', 'accepted', 1, 50000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "gave", "occurredAt": 1799402403262, "amountPaisa": 50000}', 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', 32, 'ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', 30, 1799402403877, '[{"parts": [], "state": "separate", "otherId": "01a2f4bd-b5bf-452c-8159-1abb9aecb98d"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d', '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'order', 'promised', 1, 1320000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 4000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ad03-4548-b74a-84cc2b64fc8e/1000/sack", "baseUnit": "sack", "totalPaisa": 1320000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-2", "occurredAt": 1799402404156, "totalPaisa": 1320000, "discountPaisa": 0}', 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', 38, 'ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', 36, 1799402404371, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-ba5b-4d3a-8afb-027f01730ecb', '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'sale', 'accepted', 2, 660000, '{"date": "2027-01-08", "kind": "sale", "mode": "mobile", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ad03-4548-b74a-84cc2b64fc8e/1000/sack", "baseUnit": "sack", "totalPaisa": 660000, "receiverKey": "01a2f4bd-acee-44c2-a7b5-d42db6aca4b9/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d", "paidPaisa": 100000, "receiptNo": "A-2", "occurredAt": 1799402404443, "totalPaisa": 660000, "discountPaisa": 0}', 'ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', 43, 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', 44, 1799402404773, '[{"parts": ["goods", "money"], "state": "suspected", "otherId": "01a2f4bd-b08e-4ca8-8211-0a2af7822bfe", "isShared": true}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-b08e-4ca8-8211-0a2af7822bfe', '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'purchase', 'accepted', 1, 680000, '{"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f4bd-acee-44c2-a7b5-d42db6aca4b9/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "A-1", "occurredAt": 1799402401935, "totalPaisa": 680000, "discountPaisa": 0}', 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', 65, 'ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', 45, 1799402406030, '[{"parts": ["money"], "state": "merged", "otherId": "01a2f4bd-b2a9-4d16-8f9d-f65fab4a1313"}, {"parts": [], "state": "separate", "otherId": "01a2f4bd-ba5b-4d3a-8afb-027f01730ecb"}]', NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-bfe4-408f-99ac-ec2de4dfbf77', '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'order', 'promised', 1, 2310000, '{"date": "2027-01-08", "kind": "order", "mode": "credit", "items": [{"qty": 7000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ad03-4548-b74a-84cc2b64fc8e/1000/sack", "baseUnit": "sack", "totalPaisa": 2310000, "unitPricePaisa": 330000}], "paidPaisa": 0, "receiptNo": "A-5", "occurredAt": 1799402405861, "totalPaisa": 2310000, "discountPaisa": 0}', 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', 67, 'ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', 47, 1799402406122, NULL, NULL);
INSERT INTO public.proposals VALUES ('01a2f4bd-c0de-48e2-a38d-3a183f962a80', '01a2f4bd-ad2f-45cc-9b07-291fb0e8da44', 'sale', 'sent', 1, 330000, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 1000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f4bd-ad03-4548-b74a-84cc2b64fc8e/1000/sack", "baseUnit": "sack", "totalPaisa": 330000, "receiverKey": "01a2f4bd-acee-44c2-a7b5-d42db6aca4b9/50000/sack", "unitPricePaisa": 330000}], "orderId": "01a2f4bd-b93b-4c29-9cea-fb5fe5e1942d", "paidPaisa": 0, "receiptNo": "A-3", "occurredAt": 1799402406110, "totalPaisa": 330000, "discountPaisa": 0}', 'ff08882b-937c-4ed8-8be5-0a566aa64139', '01a2f4bd-accb-41be-9351-bfa27d9eb6e7', 49, 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-acca-4ab4-a37b-8fb1ceba7d48', 68, 1799402406154, NULL, NULL);
INSERT INTO public.rate_limits VALUES ('invitations:a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 1, 1799488801440);
INSERT INTO public.rate_limits VALUES ('new groups:a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 1, 1799488805209);
INSERT INTO public.sessions VALUES ('KgWJ-sYwlvWLXQtK6NeWpqs2bmqq-3H4P0pHIl9icf4', 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 1799402400830, '31f63243-e308-4f7d-a22f-0b0abe2807f0', NULL, 1799402400830);
INSERT INTO public.sessions VALUES ('1CfZfZnPf-Hdh4EuG41QaiXD2eU6Re2mIbIVPo9uU64', 'ff08882b-937c-4ed8-8be5-0a566aa64139', 1799402400851, '80652de1-eeda-4af3-a4e7-12a534107948', NULL, 1799402400851);
INSERT INTO public.sessions VALUES ('zrtx5J3UX6sly10b52qeNLiH48H0Py0RtjNa4I7kRtY', 'a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', 1799402405457, '2c9eb63f-9cce-461f-bf64-e2b025518b63', NULL, 1799402405457);
INSERT INTO public.statement_links VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '01a2f4bd-accb-4d21-aecc-ba5e1f7cbd36', 50, NULL, 1799402405133, '43mMICvnDCRGAcUG3RSjyc', '01a2f4bd-accb-4d21-aecc-e20c1485f85d', NULL, 1799402405133, false, NULL);
INSERT INTO public.users VALUES ('ff08882b-937c-4ed8-8be5-0a566aa64139', '+8801700000032', 49, 1, 1799402400851, NULL, 1799402400851, 0);
INSERT INTO public.users VALUES ('a22313b6-34c0-4dc7-9af0-ae1fd1f9d3f9', '+8801700000031', 69, 2, 1799402400830, NULL, 1799402405457, 0);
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
