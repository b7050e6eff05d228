/** An error whose message we wrote, without a user's words or a secret. The log keeps no other. */
export class Failure extends Error {}
