from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from tamarack.content.router import router


def create_app() -> FastAPI:
    app = FastAPI(
        title="Tamarack",
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
    )
    app.include_router(router)
    return app
