/** The build that needs neither threads nor relaxed SIMD, which Node 20 lacks. */
export const LITERT_BUILD_NAME = 'litert_wasm_compat_internal';
