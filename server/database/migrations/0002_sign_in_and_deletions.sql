CREATE TABLE "deleted_accounts" (
	"mark" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "long_codes" (
	"address_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "long_codes_address_hash_code_hash_pk" PRIMARY KEY("address_hash","code_hash")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "former_ids" uuid[] DEFAULT '{}' NOT NULL;