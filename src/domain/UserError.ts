/** An error whose `message` is written for the app's users and can be displayed as it is. */
export class UserError extends Error {
	override name = "UserError";
}
