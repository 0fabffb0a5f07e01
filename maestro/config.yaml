# The files in flows/_shared are steps of other flows, and do not run by themselves.
flows:
  - flows/auth/*
  - flows/community/*
  - flows/create/*
  - flows/editor/*
  - flows/orders/*
