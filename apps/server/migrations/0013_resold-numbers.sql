CREATE TABLE "claims" (
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"device_name" text,
	"pin" text NOT NULL,
	"is_approved" boolean DEFAULT false NOT NULL,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "claims_token_hash_user_id_pk" PRIMARY KEY("token_hash","user_id")
);
--> statement-breakpoint
ALTER TABLE "users" ALTER COLUMN "phone" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device_name" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "last_used_at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "former_phone" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "proven_at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "account_version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "links" ADD COLUMN "inviter_phone" text;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "claims_user_id_index" ON "claims" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "claims_phone_index" ON "claims" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "users_former_phone_index" ON "users" USING btree ("former_phone");--> statement-breakpoint
-- A number was last proven at its newest sign-in that is still on record.
UPDATE "users" SET "proven_at" = greatest("created_at", (SELECT max("created_at") FROM "sessions" WHERE "user_id" = "users"."id"));--> statement-breakpoint
-- Format 1 did not record a session's use, so each counts as used now, and nobody is signed out.
UPDATE "sessions" SET "last_used_at" = extract(epoch FROM now()) * 1000;--> statement-breakpoint
UPDATE "links" SET "inviter_phone" = (SELECT "phone" FROM "users" WHERE "id" = "links"."inviter_id");
