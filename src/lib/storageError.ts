/** A call to the storage or files service failed. `cause` is the error of the service. */
export class StorageError extends Error {}
