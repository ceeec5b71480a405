from typing import Annotated

from pydantic import StringConstraints

ImageId = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]
