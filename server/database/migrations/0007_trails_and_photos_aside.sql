ALTER TABLE "photos" ADD COLUMN "expires_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "records" ADD COLUMN "trail" jsonb;