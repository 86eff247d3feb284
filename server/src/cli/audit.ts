export async function audit(_: { data: string }) {}
