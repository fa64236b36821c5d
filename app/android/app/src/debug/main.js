// The debug build's entry point. Metro serves entry points only from app/.
import "../../../../../dev/app/androidMain"
