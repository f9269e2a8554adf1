// What is counted as it happens. No label may come from a request's path or content, which can tell patients apart.
import type { FastifyReply, FastifyRequest } from "fastify";
import { Counter, Histogram } from "prom-client";

export const mailFailures = new Counter({
  name: "mail_failures_total",
  help: "Messages that the mail server did not take.",
});

export const pushFailures = new Counter({
  name: "push_failures_total",
  help: "Pushes that a push service did not take. A browser that has unsubscribed does not count.",
});

const requestDurations = new Histogram({
  name: "http_request_duration_seconds",
  help: "Requests, and the time that they took.",
  labelNames: ["method", "route", "status"],
  buckets: [0.01, 0.05, 0.25, 1, 5],
});

export function countResponse({ method, routeOptions }: FastifyRequest, reply: FastifyReply, done: () => void) {
  requestDurations.observe(
    { method, route: routeOptions.url ?? "", status: reply.statusCode },
    reply.elapsedTime / 1000,
  );
  done();
}
