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
CREATE TABLE public.conflicts (
    owner_id uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    device_id uuid,
    updated_at bigint NOT NULL,
    lost jsonb NOT NULL,
    resolved boolean NOT NULL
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
    cost_paisa bigint,
    partner_item text,
    counted_at bigint,
    item_index integer,
    reason text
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
    jpeg bytea NOT NULL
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
    CONSTRAINT one_profile CHECK ((id = owner_id))
);
CREATE TABLE public.proposal_events (
    proposal_id uuid NOT NULL,
    "position" integer NOT NULL,
    action text NOT NULL,
    by text NOT NULL,
    at bigint NOT NULL,
    note text,
    terms jsonb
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
    CONSTRAINT proposal_revision CHECK ((revision > 0)),
    CONSTRAINT proposal_status CHECK ((status = ANY (ARRAY['sent'::text, 'changeRequested'::text, 'accepted'::text, 'rejected'::text, 'cancelled'::text])))
);
CREATE TABLE public.rate_limits (
    key text NOT NULL,
    used integer NOT NULL,
    resets_at bigint NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    created_at bigint NOT NULL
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
    phone text NOT NULL,
    version bigint DEFAULT 0 NOT NULL,
    last_seat bigint DEFAULT 0 NOT NULL,
    created_at bigint NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES
	(1, 'b3096033b516b5ac09a81d69fbed20e5d8a4a93ac3b0a4dbe9dcd14570a27ebc', 1799363115085),
	(2, 'fcb8a9c147e5f51bafeea801379aad51cf783484cabdd0b0e9f95d9ac0c17a1f', 1799375983060);
INSERT INTO public.conflicts VALUES
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '353342cf-0d5a-42a8-bf8a-2c79ca3b15cd', 135, NULL, 1799398223047, '{"type": "document", "record": {"id": "01a2f47d-ea66-4278-8089-acd0c1f297a7", "date": "2027-01-08", "kind": "entry", "mode": "none", "source": "manual", "deleted": false, "contactId": "01a2f47d-e918-48a3-8e84-d6dadb0cf141", "direction": "gave", "updatedAt": 1799398222956, "occurredAt": 1799398222399, "amountPaisa": 2000}}', false);
INSERT INTO public.contacts VALUES
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e7e6-45af-8265-7b253419754f', 2, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398221799, 'Haji', '+8801700000022', 'supplier', NULL, false),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e7eb-4fb8-a345-3deb29da223a', 2, 'f3e16509-3640-4997-8123-7e46266da07c', 1799398221803, 'Rahim', '+8801700000021', 'customer', NULL, false),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e918-48a3-8e84-d6dadb0cf141', 8, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222104, 'করিম', NULL, 'customer', NULL, false);
INSERT INTO public.devices VALUES
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 'f3e16509-3640-4997-8123-7e46266da07c', 6),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '3c78960c-950c-43cd-a474-e08d3a35f423', 1),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '633a26c0-97b4-4544-a926-f25fffd1ba72', 120);
INSERT INTO public.document_items VALUES
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e7ec-40f3-bf13-3acddf3ed4d8', 0, '01a2f47d-e7eb-4e0d-a6c4-ef5e7c4da577', NULL, NULL, NULL, 20000, NULL, NULL, NULL, 6600, NULL, NULL, NULL, NULL, NULL),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e7f9-4639-9dfa-21d6632f7d81', 0, '01a2f47d-e7f8-4a75-8b63-369999fb7add', NULL, NULL, NULL, 30000, NULL, NULL, NULL, 325000, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e917-4757-b32b-67d5b061dbb4', 0, '01a2f47d-e912-4f74-8f66-9ed12c008fdc', NULL, NULL, NULL, 10000, NULL, NULL, NULL, 16000, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e919-4888-bb95-c93fda247833', 0, '01a2f47d-e7eb-4e0d-a6c4-ef5e7c4da577', 'Rice', 'sack', 50000, 2000, NULL, 340000, 680000, NULL, NULL, NULL, NULL, NULL, NULL),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e919-4888-bb95-c93fda247833', 0, '01a2f47d-e7f8-4a75-8b63-369999fb7add', 'Rice', 'sack', 1000, 2000, NULL, 340000, 680000, 325000, NULL, '01a2f47d-e7eb-4e0d-a6c4-ef5e7c4da577/50000/sack', NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea67-45b3-b0cd-f38ae57ececf', 0, '01a2f47d-e7eb-4e0d-a6c4-ef5e7c4da577', 'Rice', 'kg', 1000, 10000, NULL, 7500, 75000, 6767, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea68-4aad-bfe7-c4ce8bcadf9b', 0, '01a2f47d-e7eb-4e0d-a6c4-ef5e7c4da577', 'Rice', 'kg', NULL, 2000, NULL, NULL, 15000, NULL, 13534, NULL, NULL, 0, 'returned'),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-ecf6-4732-9a91-412123eb9f6d', 0, '01a2f47d-e7f8-4a75-8b63-369999fb7add', 'Rice', 'sack', 1000, 2000, NULL, 340000, 680000, 325000, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.documents VALUES
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e7ec-40f3-bf13-3acddf3ed4d8', 4, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398221807, 'count', '2027-01-08', 1799398221807, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e7f9-4639-9dfa-21d6632f7d81', 4, 'f3e16509-3640-4997-8123-7e46266da07c', 1799398221817, 'count', '2027-01-08', 1799398221817, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e917-4757-b32b-67d5b061dbb4', 10, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222103, 'count', '2027-01-08', 1799398222103, NULL, false, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e919-4888-bb95-c93fda247833', 14, NULL, 1799398222254, 'purchase', '2027-01-08', 1799398222105, NULL, false, '01a2f47d-e7e6-45af-8265-7b253419754f', NULL, NULL, -480000, '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'accepted', 'me', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, '1', 0, 680000, 200000, NULL),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e919-4888-bb95-c93fda247833', 12, NULL, 1799398222254, 'sale', '2027-01-08', 1799398222105, NULL, false, '01a2f47d-e7eb-4fb8-a345-3deb29da223a', NULL, NULL, 480000, '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'accepted', 'partner', NULL, NULL, NULL, NULL, 'cash', NULL, NULL, NULL, NULL, '1', 0, 680000, 200000, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea00-4ad5-b7e7-54d1e79d8045', 16, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222314, 'entry', '2027-01-08', 1799398222337, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea01-4e28-bff4-84327649201b', 17, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222315, 'entry', '2027-01-08', 1799398222337, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea02-4f66-9626-cb72421122dd', 18, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222316, 'entry', '2027-01-08', 1799398222338, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea03-416f-af18-1292c3b7745c', 19, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222317, 'entry', '2027-01-08', 1799398222339, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea04-4097-ba75-7a707280fa9c', 20, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222318, 'entry', '2027-01-08', 1799398222339, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea05-47b7-b02e-043ed4a4c981', 21, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222319, 'entry', '2027-01-08', 1799398222339, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea06-4437-8180-2e948c30a08d', 22, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222320, 'entry', '2027-01-08', 1799398222340, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea07-4678-8b04-20773524b90c', 23, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222321, 'entry', '2027-01-08', 1799398222340, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea08-43a8-bd9b-f09f95a490f7', 24, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222322, 'entry', '2027-01-08', 1799398222341, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea09-4b53-8e9f-cf45e7686c9c', 25, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222323, 'entry', '2027-01-08', 1799398222341, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea0a-41a3-b534-924842768d2b', 26, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222324, 'entry', '2027-01-08', 1799398222342, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea0b-401f-85cf-fb77241ac3ed', 27, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222325, 'entry', '2027-01-08', 1799398222342, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea0c-4b1f-944d-9490b991d7a4', 28, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222326, 'entry', '2027-01-08', 1799398222351, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea10-4d0c-a512-b85de0549f93', 29, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222327, 'entry', '2027-01-08', 1799398222352, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea11-47e1-82c9-d31e1b92acf7', 30, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222328, 'entry', '2027-01-08', 1799398222352, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea12-4bfe-99ad-63b8087b9dfb', 31, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222329, 'entry', '2027-01-08', 1799398222353, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea13-4b4b-a507-90447e96fc37', 32, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222330, 'entry', '2027-01-08', 1799398222354, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea14-4919-8fa9-8b8703cb0c3e', 33, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222331, 'entry', '2027-01-08', 1799398222354, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea15-4f8c-8211-64e67af9df4f', 34, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222332, 'entry', '2027-01-08', 1799398222355, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea16-45c1-9e5e-c70642a74620', 35, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222333, 'entry', '2027-01-08', 1799398222355, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea17-49c4-9c89-dedc2325345c', 36, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222334, 'entry', '2027-01-08', 1799398222355, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea18-4ff2-a1cd-ced217d508c6', 37, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222335, 'entry', '2027-01-08', 1799398222356, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea19-4c98-9ea8-ad46f00ab07b', 38, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222336, 'entry', '2027-01-08', 1799398222356, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea1a-4f70-95b2-3399766fad0e', 39, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222337, 'entry', '2027-01-08', 1799398222356, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea1b-4256-bbec-55e9f7bbf426', 40, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222338, 'entry', '2027-01-08', 1799398222357, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea1c-4d87-8582-b675cb2c1ef6', 41, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222339, 'entry', '2027-01-08', 1799398222357, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea1d-4cf5-a51a-cf286c739c94', 42, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222340, 'entry', '2027-01-08', 1799398222357, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea1e-4940-b26f-4355ecbf2fcc', 43, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222341, 'entry', '2027-01-08', 1799398222358, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea1f-4c64-83bc-7e4cbefbfd63', 44, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222342, 'entry', '2027-01-08', 1799398222358, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea20-4e11-ae96-5fe9d1ef96a5', 45, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222343, 'entry', '2027-01-08', 1799398222363, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea21-4420-a6f1-5d6a9f1b6e40', 46, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222344, 'entry', '2027-01-08', 1799398222363, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea22-465e-9ee1-bb961d6d9b05', 47, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222345, 'entry', '2027-01-08', 1799398222364, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea23-4cdc-b994-749e0a1052c2', 48, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222346, 'entry', '2027-01-08', 1799398222364, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea24-4a35-bee7-bda93f8b8599', 49, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222347, 'entry', '2027-01-08', 1799398222364, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea25-4edb-97b4-a157454abdb3', 50, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222348, 'entry', '2027-01-08', 1799398222367, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea26-4b63-af08-dfb7e9cc9a53', 51, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222349, 'entry', '2027-01-08', 1799398222367, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea27-4426-ac05-774a6d97bc4b', 52, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222350, 'entry', '2027-01-08', 1799398222368, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea28-4d34-9c96-0bbc37c6fa2d', 53, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222351, 'entry', '2027-01-08', 1799398222368, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea29-446e-a0bf-6daa0caa9cfc', 54, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222352, 'entry', '2027-01-08', 1799398222369, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea2a-40ce-8a70-569716a091f3', 55, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222353, 'entry', '2027-01-08', 1799398222369, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea2b-430b-b1a2-469c19177f8b', 56, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222354, 'entry', '2027-01-08', 1799398222369, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea2c-4a33-bd44-8d6b7c2144fc', 57, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222355, 'entry', '2027-01-08', 1799398222369, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea2d-405b-8e0d-070a064ba9b4', 58, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222356, 'entry', '2027-01-08', 1799398222369, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea2e-4746-9c21-014e654cb65c', 59, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222357, 'entry', '2027-01-08', 1799398222370, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea2f-443f-8234-d7046307c67a', 60, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222358, 'entry', '2027-01-08', 1799398222370, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea30-40d7-b7ad-74e9df9ce6f6', 61, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222359, 'entry', '2027-01-08', 1799398222370, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea31-4059-b78b-160e99d54043', 62, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222360, 'entry', '2027-01-08', 1799398222370, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea32-4a40-97d8-13dcccb15fd0', 63, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222361, 'entry', '2027-01-08', 1799398222370, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea33-494b-8961-eaff3d93ba5e', 64, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222362, 'entry', '2027-01-08', 1799398222370, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea34-40c6-8ead-97a23f71bec3', 65, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222363, 'entry', '2027-01-08', 1799398222371, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea35-48b0-b6b4-5792acd3501c', 66, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222364, 'entry', '2027-01-08', 1799398222375, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea36-47a1-a662-f444daa7a76b', 67, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222365, 'entry', '2027-01-08', 1799398222375, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea37-45a7-bc2d-03020bf9429d', 68, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222366, 'entry', '2027-01-08', 1799398222376, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea38-46c9-bd4b-a9b9d46520a9', 69, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222367, 'entry', '2027-01-08', 1799398222376, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea39-4e07-9492-3d7cbf230517', 70, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222368, 'entry', '2027-01-08', 1799398222376, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea3a-4ae2-b400-9e4fb08024b7', 71, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222369, 'entry', '2027-01-08', 1799398222376, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea3b-480c-b6b8-722eb23eed11', 72, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222370, 'entry', '2027-01-08', 1799398222376, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea3c-49b1-bf14-d1998ebdee15', 73, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222371, 'entry', '2027-01-08', 1799398222377, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea3d-4782-b24c-a9fc19d39c51', 74, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222372, 'entry', '2027-01-08', 1799398222377, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea3e-4d06-8bb0-ecb19fd9abbc', 75, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222373, 'entry', '2027-01-08', 1799398222377, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea3f-4a3f-976c-91ad73d772d1', 76, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222374, 'entry', '2027-01-08', 1799398222377, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea40-4385-bc9f-951ffb5cce86', 77, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222375, 'entry', '2027-01-08', 1799398222378, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea41-4851-96e7-92f076b0ac4e', 78, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222376, 'entry', '2027-01-08', 1799398222378, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea42-4b23-b999-5cf3634d2918', 79, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222377, 'entry', '2027-01-08', 1799398222378, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea43-4466-8d29-73890c6156f5', 80, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222378, 'entry', '2027-01-08', 1799398222378, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea44-4992-839a-81112758fcc5', 81, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222379, 'entry', '2027-01-08', 1799398222379, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea45-4826-b1cb-35ff9281980e', 82, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222379, 'entry', '2027-01-08', 1799398222379, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea46-479c-b201-a051e5ae54d3', 83, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222379, 'entry', '2027-01-08', 1799398222379, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea47-416e-95b5-da1ed17514b3', 84, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222379, 'entry', '2027-01-08', 1799398222379, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea48-40fa-bb3e-40da26385c75', 85, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222379, 'entry', '2027-01-08', 1799398222379, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea49-4faa-9bc0-ce76009d89f4', 86, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222379, 'entry', '2027-01-08', 1799398222379, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea4a-48ca-80de-a66f96649bb4', 87, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222380, 'entry', '2027-01-08', 1799398222380, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea4b-405e-a325-6a03daae08af', 88, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222380, 'entry', '2027-01-08', 1799398222380, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea4c-4f2b-b6cd-6c974f395c6d', 89, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222380, 'entry', '2027-01-08', 1799398222380, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea4d-45ed-ac2d-72e1fc058e92', 90, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222380, 'entry', '2027-01-08', 1799398222380, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea4e-4f96-9ced-52f3b38bb955', 91, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222381, 'entry', '2027-01-08', 1799398222381, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea4f-44f4-99c6-e2693fb6bf5c', 92, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222382, 'entry', '2027-01-08', 1799398222382, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea50-49e8-93ce-c3393c0616d5', 93, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222387, 'entry', '2027-01-08', 1799398222387, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea51-4571-b481-8c272ff8c13b', 94, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222389, 'entry', '2027-01-08', 1799398222389, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea52-4490-a768-dfbcfd77f34a', 95, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222389, 'entry', '2027-01-08', 1799398222389, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea53-4cb2-9779-c9f580ad15f5', 96, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222390, 'entry', '2027-01-08', 1799398222390, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea54-407d-8328-6c8336dae690', 97, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222390, 'entry', '2027-01-08', 1799398222390, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea55-4420-9ece-08197d046113', 98, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222390, 'entry', '2027-01-08', 1799398222390, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea56-4eaf-911c-87d8178980f1', 99, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222390, 'entry', '2027-01-08', 1799398222390, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea57-4372-a272-c4572eb974b2', 100, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222392, 'entry', '2027-01-08', 1799398222392, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea58-47c6-ba9d-9dc10c4a0e2d', 101, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222393, 'entry', '2027-01-08', 1799398222393, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea59-4e89-8171-412c9f45e172', 102, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222393, 'entry', '2027-01-08', 1799398222393, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea5a-4323-a2d4-df45daf1073a', 103, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222393, 'entry', '2027-01-08', 1799398222393, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea5b-4169-8596-15eccb05e37c', 104, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222393, 'entry', '2027-01-08', 1799398222393, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea5c-4536-8941-a8d86bae28c8', 105, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222394, 'entry', '2027-01-08', 1799398222394, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea5d-45cb-a6a1-0e447d45f6b3', 106, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222394, 'entry', '2027-01-08', 1799398222394, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea5e-4d85-b022-502703c9e856', 107, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222394, 'entry', '2027-01-08', 1799398222394, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea5f-41aa-bb20-5f04d2023e03', 108, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222394, 'entry', '2027-01-08', 1799398222394, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea60-4ab4-a6a5-db15602b94e9', 109, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222395, 'entry', '2027-01-08', 1799398222395, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea61-4b17-be0f-330e0f233ebe', 110, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222397, 'entry', '2027-01-08', 1799398222397, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea62-41ad-a4c7-6f4e75f73c57', 111, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222398, 'entry', '2027-01-08', 1799398222398, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea63-46be-9579-050157acd330', 112, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222398, 'entry', '2027-01-08', 1799398222398, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea64-4574-afb0-bb597601476a', 113, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222398, 'entry', '2027-01-08', 1799398222398, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea65-4d39-b5fb-631fb3bc63b8', 114, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222398, 'entry', '2027-01-08', 1799398222398, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 1000, NULL, NULL, NULL, NULL, NULL, 'gave', 1000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea67-45b3-b0cd-f38ae57ececf', 116, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222401, 'sale', '2027-01-08', 1799398222401, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 75000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, 'A-1', 0, 75000, 0, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea68-4aad-bfe7-c4ce8bcadf9b', 117, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222403, 'saleReturn', '2027-01-08', 1799398222403, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, '01a2f47d-ea67-45b3-b0cd-f38ae57ececf', -15000, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, NULL, NULL, 15000, 0, 1799398222401),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea69-4a29-8647-176198931c85', 120, NULL, 1799398222523, 'entry', '2027-01-08', 1799398222404, NULL, false, '01a2f47d-e7e6-45af-8265-7b253419754f', NULL, NULL, 100000, '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'accepted', 'me', NULL, NULL, 'gave', 100000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-ea69-4a29-8647-176198931c85', 15, NULL, 1799398222523, 'entry', '2027-01-08', 1799398222404, NULL, false, '01a2f47d-e7eb-4fb8-a345-3deb29da223a', NULL, NULL, -100000, '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'accepted', 'partner', NULL, NULL, 'got', 100000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-eaf0-4a72-8876-22642490e65e', 19, NULL, 1799398222656, 'entry', '2027-01-08', 1799398222577, NULL, false, '01a2f47d-e7eb-4fb8-a345-3deb29da223a', NULL, '01a2f47d-ea69-4a29-8647-176198931c85', 10000, '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'accepted', 'me', NULL, NULL, 'gave', 10000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-eaf0-4a72-8876-22642490e65e', 123, NULL, 1799398222656, 'entry', '2027-01-08', 1799398222577, NULL, false, '01a2f47d-e7e6-45af-8265-7b253419754f', NULL, '01a2f47d-ea69-4a29-8647-176198931c85', -10000, '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'accepted', 'partner', NULL, NULL, 'got', 10000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-ea66-4278-8089-acd0c1f297a7', 136, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398223006, 'entry', '2027-01-08', 1799398222399, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, 3000, NULL, NULL, NULL, NULL, NULL, 'gave', 3000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-ecf6-4732-9a91-412123eb9f6d', 21, NULL, 1799398223109, 'sale', '2027-01-08', 1799398223094, NULL, false, '01a2f47d-e7eb-4fb8-a345-3deb29da223a', NULL, NULL, NULL, '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'waiting', 'me', NULL, NULL, NULL, NULL, 'credit', NULL, NULL, NULL, NULL, '1', 0, 680000, 0, NULL),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-ecf7-4888-86c2-698f88579e75', 23, NULL, 1799398223124, 'entry', '2027-01-08', 1799398223095, NULL, false, '01a2f47d-e7eb-4fb8-a345-3deb29da223a', NULL, NULL, NULL, '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'waiting', 'me', NULL, NULL, 'gave', 5000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-ecfc-4e74-9aaa-ffe788726f90', 27, NULL, 1799398223203, 'entry', '2027-01-08', 1799398223100, NULL, true, '01a2f47d-e7eb-4fb8-a345-3deb29da223a', NULL, NULL, NULL, '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'waiting', 'me', NULL, NULL, 'gave', 7000, 'none', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-edb1-42ac-b639-b884fcaf335c', 141, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398223281, 'entry', '2027-01-08', 1799398223281, NULL, false, '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, NULL, -10000, NULL, NULL, NULL, NULL, NULL, 'got', 10000, 'cash', 'manual', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.group_deliveries VALUES
	('01a2f47d-eb8a-4658-b5d5-0f8c78daf58b', 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', 'groupMember', '01a2f47d-eb8c-4441-9be3-7a25b947825b', 128),
	('01a2f47d-eb8a-4658-b5d5-0f8c78daf58b', 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', 'groupMember', '01a2f47d-eb8d-452d-8759-9e5b2e03d324', 129),
	('01a2f47d-eb8a-4658-b5d5-0f8c78daf58b', 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', 'group', '01a2f47d-eb8a-4658-b5d5-0f8c78daf58b', 130),
	('01a2f47d-eb8a-4658-b5d5-0f8c78daf58b', 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', 'groupMember', '01a2f47d-eb8b-488b-ad17-eff00fa8c6f6', 131),
	('01a2f47d-eb8a-4658-b5d5-0f8c78daf58b', 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', 'groupExpense', '01a2f47d-eb8e-48c2-b3ae-21ca373e1805', 133);
INSERT INTO public.group_edits VALUES
	('01a2f47d-eb8a-4658-b5d5-0f8c78daf58b', '01a2f47d-eb90-4dc2-9e9a-c15e471f66b8');
INSERT INTO public.group_expenses VALUES
	('01a2f47d-eb8e-48c2-b3ae-21ca373e1805', '01a2f47d-eb8a-4658-b5d5-0f8c78daf58b', 'expense', '01a2f47d-eb8b-488b-ad17-eff00fa8c6f6', 30000, 'equal', '2027-01-08', NULL, false, NULL, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222735);
INSERT INTO public.group_members VALUES
	('01a2f47d-eb8c-4441-9be3-7a25b947825b', '01a2f47d-eb8a-4658-b5d5-0f8c78daf58b', 'Babul', 'named', NULL, false, 1799398222773),
	('01a2f47d-eb8d-452d-8759-9e5b2e03d324', '01a2f47d-eb8a-4658-b5d5-0f8c78daf58b', 'Chandan', 'named', NULL, false, 1799398222773),
	('01a2f47d-eb8b-488b-ad17-eff00fa8c6f6', '01a2f47d-eb8a-4658-b5d5-0f8c78daf58b', 'Owner', 'joined', '+8801700000021', false, 1799398222773);
INSERT INTO public.group_memberships VALUES
	('01a2f47d-eb8b-488b-ad17-eff00fa8c6f6', '01a2f47d-eb8a-4658-b5d5-0f8c78daf58b', '01a2f47d-eb8b-488b-ad17-eff00fa8c6f6', 'joined', 'Mess', NULL, 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', 126, 1799398222773);
INSERT INTO public.group_shares VALUES
	('01a2f47d-eb8e-48c2-b3ae-21ca373e1805', '01a2f47d-eb8b-488b-ad17-eff00fa8c6f6', 10000),
	('01a2f47d-eb8e-48c2-b3ae-21ca373e1805', '01a2f47d-eb8c-4441-9be3-7a25b947825b', 10000),
	('01a2f47d-eb8e-48c2-b3ae-21ca373e1805', '01a2f47d-eb8d-452d-8759-9e5b2e03d324', 10000);
INSERT INTO public.groups VALUES
	('01a2f47d-eb8a-4658-b5d5-0f8c78daf58b', 'Mess', '01a2f47d-eb8b-488b-ad17-eff00fa8c6f6', 1799398222773);
INSERT INTO public.links VALUES
	('01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'active', true, 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e7e6-45af-8265-7b253419754f', 13, '+8801700000022', 'dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e7eb-4fb8-a345-3deb29da223a', 10, NULL, 1799398222041);
INSERT INTO public.mappings VALUES
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e9ae-4a64-a725-e28a4bfd87d4', 11, NULL, 1799398222254, '01a2f47d-e7eb-4fb8-a345-3deb29da223a', '01a2f47d-e7eb-4e0d-a6c4-ef5e7c4da577/50000/sack', 'Rice', 'sack', '01a2f47d-e7f8-4a75-8b63-369999fb7add', 1000);
INSERT INTO public.marks VALUES
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 1, 1799398221602),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 1, 1799398221652),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 4, 1799398221830),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 4, 1799398221893),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 5, 1799398221971),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 5, 1799398221971),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 7, 1799398222041),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 7, 1799398222041),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 10, 1799398222116),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 12, 1799398222139),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 8, 1799398222139),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 13, 1799398222205),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 10, 1799398222205),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 15, 1799398222254),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 13, 1799398222254),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 117, 1799398222415),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 119, 1799398222448),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 14, 1799398222448),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 121, 1799398222523),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 16, 1799398222523),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 122, 1799398222585),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 18, 1799398222585),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 124, 1799398222656),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 20, 1799398222656),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 125, 1799398222753),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 131, 1799398222773),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 133, 1799398222806),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 134, 1799398223015),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 136, 1799398223047),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 137, 1799398223109),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 22, 1799398223109),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 138, 1799398223124),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 24, 1799398223124),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 139, 1799398223135),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 26, 1799398223135),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 140, 1799398223203),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 28, 1799398223203),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 141, 1799398223289);
INSERT INTO public.products VALUES
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e7eb-4e0d-a6c4-ef5e7c4da577', 3, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398221803, 'Rice', 'kg', 7500, NULL, NULL, NULL, NULL, NULL, '{}', true, false),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e7f8-4a75-8b63-369999fb7add', 3, 'f3e16509-3640-4997-8123-7e46266da07c', 1799398221816, 'Rice', 'sack', 340000, NULL, NULL, NULL, NULL, NULL, '{}', true, false),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e912-4f74-8f66-9ed12c008fdc', 9, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398222098, 'Oil', 'bottle', 18500, NULL, NULL, NULL, NULL, NULL, '{}', false, false);
INSERT INTO public.profiles VALUES
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', 1, '633a26c0-97b4-4544-a926-f25fffd1ba72', 1799398221612, 'Owner', 'Rahim Store', 'en', false),
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 'dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 9, 'f3e16509-3640-4997-8123-7e46266da07c', 1799398222097, 'Owner', 'Haji Traders', 'en', true);
INSERT INTO public.proposal_events VALUES
	('01a2f47d-e919-4888-bb95-c93fda247833', 0, 'send', 'author', 1799398222139, NULL, NULL),
	('01a2f47d-e919-4888-bb95-c93fda247833', 1, 'accept', 'receiver', 1799398222254, NULL, NULL),
	('01a2f47d-ea69-4a29-8647-176198931c85', 0, 'send', 'author', 1799398222448, NULL, NULL),
	('01a2f47d-ea69-4a29-8647-176198931c85', 1, 'accept', 'receiver', 1799398222523, NULL, NULL),
	('01a2f47d-eaf0-4a72-8876-22642490e65e', 0, 'send', 'author', 1799398222585, NULL, NULL),
	('01a2f47d-eaf0-4a72-8876-22642490e65e', 1, 'accept', 'receiver', 1799398222656, NULL, NULL),
	('01a2f47d-ecf6-4732-9a91-412123eb9f6d', 0, 'send', 'author', 1799398223109, NULL, NULL),
	('01a2f47d-ecf7-4888-86c2-698f88579e75', 0, 'send', 'author', 1799398223124, NULL, NULL),
	('01a2f47d-ecfc-4e74-9aaa-ffe788726f90', 0, 'send', 'author', 1799398223135, NULL, NULL),
	('01a2f47d-ecfc-4e74-9aaa-ffe788726f90', 1, 'cancel', 'author', 1799398223203, NULL, NULL);
INSERT INTO public.proposals VALUES
	('01a2f47d-e919-4888-bb95-c93fda247833', '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'purchase', 'accepted', 1, 680000, '{"date": "2027-01-08", "kind": "purchase", "mode": "cash", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 50000, "itemKey": "01a2f47d-e7eb-4e0d-a6c4-ef5e7c4da577/50000/sack", "baseUnit": "kg", "totalPaisa": 680000, "unitPricePaisa": 340000}], "paidPaisa": 200000, "receiptNo": "1", "occurredAt": 1799398222105, "totalPaisa": 680000, "discountPaisa": 0}', 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e7e6-45af-8265-7b253419754f', 15, 'dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e7eb-4fb8-a345-3deb29da223a', 13, 1799398222254),
	('01a2f47d-ea69-4a29-8647-176198931c85', '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'entry', 'accepted', 1, 100000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "gave", "occurredAt": 1799398222404, "amountPaisa": 100000}', 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e7e6-45af-8265-7b253419754f', 121, 'dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e7eb-4fb8-a345-3deb29da223a', 16, 1799398222523),
	('01a2f47d-eaf0-4a72-8876-22642490e65e', '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'entry', 'accepted', 1, 10000, '{"date": "2027-01-08", "kind": "entry", "mode": "cash", "direction": "gave", "correctsId": "01a2f47d-ea69-4a29-8647-176198931c85", "occurredAt": 1799398222577, "amountPaisa": 10000}', 'dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e7eb-4fb8-a345-3deb29da223a', 20, 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e7e6-45af-8265-7b253419754f', 124, 1799398222656),
	('01a2f47d-ecf6-4732-9a91-412123eb9f6d', '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'sale', 'sent', 1, 680000, '{"date": "2027-01-08", "kind": "sale", "mode": "credit", "items": [{"qty": 2000, "name": "Rice", "unit": "sack", "factor": 1000, "itemKey": "01a2f47d-e7f8-4a75-8b63-369999fb7add/1000/sack", "baseUnit": "sack", "totalPaisa": 680000, "receiverKey": "01a2f47d-e7eb-4e0d-a6c4-ef5e7c4da577/50000/sack", "unitPricePaisa": 340000}], "paidPaisa": 0, "receiptNo": "1", "occurredAt": 1799398223094, "totalPaisa": 680000, "discountPaisa": 0}', 'dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e7eb-4fb8-a345-3deb29da223a', 22, 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e7e6-45af-8265-7b253419754f', 137, 1799398223109),
	('01a2f47d-ecf7-4888-86c2-698f88579e75', '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'entry', 'sent', 1, 5000, '{"date": "2027-01-08", "kind": "entry", "mode": "none", "direction": "gave", "occurredAt": 1799398223095, "amountPaisa": 5000}', 'dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e7eb-4fb8-a345-3deb29da223a', 24, 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e7e6-45af-8265-7b253419754f', 138, 1799398223124),
	('01a2f47d-ecfc-4e74-9aaa-ffe788726f90', '01a2f47d-e87c-42ba-8f3a-e0e8c1e5d9fb', 'entry', 'cancelled', 1, 7000, '{"date": "2027-01-08", "kind": "entry", "mode": "none", "direction": "gave", "occurredAt": 1799398223100, "amountPaisa": 7000}', 'dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '01a2f47d-e7eb-4fb8-a345-3deb29da223a', 28, 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e7e6-45af-8265-7b253419754f', 140, 1799398223203);
INSERT INTO public.rate_limits VALUES
	('invitations:db53cb08-f154-41e1-a82a-8f91cd13e1f9', 1, 1799484621977),
	('new groups:db53cb08-f154-41e1-a82a-8f91cd13e1f9', 1, 1799484622779);
INSERT INTO public.sessions VALUES
	('t-paZacOs4EHkKHitxqJD3h1TriXePqEfIvWlV7dv3M', 'dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', 1799398221496),
	('USAMAhEMgLoYY8U0sIcrLwPpUWlgzwTl2AgrV98E9kw', 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', 1799398221487),
	('mCBOs2Ar-jwMBqeMpSl8gcao18pUxX4ANAvf7KAWTfw', 'db53cb08-f154-41e1-a82a-8f91cd13e1f9', 1799398222891);
INSERT INTO public.statement_links VALUES
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '01a2f47d-e918-48a3-8e84-799d6db89e72', 125, NULL, 1799398222753, 'H8DpBzOyb3e7Mjp5d8NIBH', '01a2f47d-e918-48a3-8e84-d6dadb0cf141', NULL, 1799398222753, false);
INSERT INTO public.untaken_writes VALUES
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '633a26c0-97b4-4544-a926-f25fffd1ba72', 119, 422, 'missingContact', 'There is no contact 01a2f47d-ed70-480f-9b5c-41779c8c6bd9');
INSERT INTO public.users VALUES
	('dcd139c4-b26a-46fe-b61c-3dbc428c7fdd', '+8801700000022', 28, 1, 1799398221496),
	('db53cb08-f154-41e1-a82a-8f91cd13e1f9', '+8801700000021', 141, 2, 1799398221487);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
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
CREATE INDEX conflicts_owner_id_version_index ON public.conflicts USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX contacts_owner_id_version_index ON public.contacts USING btree (owner_id, version) WHERE (version IS NOT NULL);
CREATE INDEX documents_owner_id_contact_id_date_index ON public.documents USING btree (owner_id, contact_id, date) WHERE (contact_id IS NOT NULL);
CREATE INDEX documents_owner_id_corrects_id_index ON public.documents USING btree (owner_id, corrects_id) WHERE (corrects_id IS NOT NULL);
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
