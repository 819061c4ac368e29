CREATE TABLE "deleted_accounts" (
	"user_id_hash" text PRIMARY KEY NOT NULL
);
