CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TABLE "food_words" (
	"word" text PRIMARY KEY NOT NULL,
	"uses" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "foods" (
	"id" text PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"gtin" text,
	"name" text NOT NULL,
	"brand" text,
	"kcal" double precision NOT NULL,
	"protein" double precision,
	"carbs" double precision,
	"fat" double precision,
	"serving_grams" double precision,
	"serving_label" text,
	"words" "tsvector" NOT NULL,
	"specificity" integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX "food_words_trigrams" ON "food_words" USING gin ("word" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "foods_gtin" ON "foods" USING btree ("gtin");--> statement-breakpoint
CREATE INDEX "foods_words" ON "foods" USING gin ("words");--> statement-breakpoint
CREATE INDEX "foods_specificity" ON "foods" USING btree ("specificity");