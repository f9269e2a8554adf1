CREATE TABLE "support_messages" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"from_support" boolean NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp with time zone DEFAULT now() NOT NULL,
	"position" bigserial NOT NULL,
	CONSTRAINT "support_messages_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "support_messages_position_unique" UNIQUE("position")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "stored_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
UPDATE "users" SET "stored_bytes" = (SELECT coalesce(sum("size_bytes" + 200), 0) FROM "records" WHERE "user_id" = "users"."id");
