"""Prepares and removes a stack's data, for the launcher in the repository's dev/stack/."""

import argparse
import json

import psycopg
from redis import Redis, RedisError

from dev import databases


def prepare_storage(database_url: str) -> None:
    Redis.from_url(databases.REDIS_URL, socket_timeout=2, socket_connect_timeout=2).ping()
    databases.create_database(database_url)
    print(json.dumps({"DATABASE_URL": database_url, "REDIS_URL": databases.REDIS_URL}))


def remove_storage(database_url: str, redis_key_prefix: str) -> None:
    databases.drop_database(database_url)
    with Redis.from_url(databases.REDIS_URL) as redis:
        for key in redis.scan_iter(f"{redis_key_prefix}:*"):
            redis.delete(key)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=["prepare", "remove"])
    parser.add_argument("--database-name", help="replaces the name in DATABASE_URL")
    parser.add_argument("--redis-key-prefix", required=True)
    arguments = parser.parse_args()

    database_url = databases.DATABASE_URL
    if arguments.database_name:
        database_url = databases.replace_database_name(database_url, arguments.database_name)
    try:
        if arguments.action == "prepare":
            prepare_storage(database_url)
        else:
            remove_storage(database_url, arguments.redis_key_prefix)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL. Start it or set DATABASE_URL. ({reason})"
        ) from None
    except RedisError as error:
        raise SystemExit(f"Cannot use Redis. Start it or set REDIS_URL. ({error})") from None


if __name__ == "__main__":
    main()
