import type { Request } from "express";

export const getQuery = (request: Request): URLSearchParams =>
  new URL(request.originalUrl, "http://localhost").searchParams;
