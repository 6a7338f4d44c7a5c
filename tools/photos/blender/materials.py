"""Builds Cycles node trees from the entries of materials.ts."""
import bpy

HIGHLIGHT_PASS = 'highlight'
# Subsurface scattering is noisy at a few samples per pixel, so part of it is replaced by diffuse reflection.
SUBSURFACE_WEIGHT = 0.6
# Squared angular radius of the analytic highlight on a mirror, and its peak at a specular level of 1.
HIGHLIGHT_VARIANCE = 0.006
HIGHLIGHT_PEAK = 0.9


class NodeBuilder:
    def __init__(self, tree):
        self.tree = tree
        tree.nodes.clear()

    def add_node(self, node_type, inputs=None, **properties):
        node = self.tree.nodes.new('ShaderNode' + node_type)
        for key, value in properties.items():
            setattr(node, key, value)
        for key, value in (inputs or {}).items():
            if isinstance(value, bpy.types.NodeSocket):
                self.tree.links.new(value, node.inputs[key])
            else:
                node.inputs[key].default_value = value
        return node.outputs

    def add_math(self, operation, *operands):
        return self.add_node('Math', dict(enumerate(operands)), operation=operation)[0]

    def add_vector_math(self, operation, *operands):
        return self.add_node('VectorMath', dict(enumerate(operands)), operation=operation)

    def mix_shaders(self, factor, first, second):
        return self.add_node('MixShader', {0: factor, 1: first, 2: second})[0]

    def add_shaders(self, first, second):
        return self.add_node('AddShader', {0: first, 1: second})[0]


def add_highlight_output(nodes, normal, view_direction, light_direction, roughness, specular):
    """Writes the glint of a small light to its own pass, where the denoiser cannot erase it."""
    half_vector = nodes.add_vector_math('NORMALIZE', nodes.add_vector_math('ADD', view_direction, light_direction)[0])[0]
    cosine = nodes.add_math('MAXIMUM', nodes.add_vector_math('DOT_PRODUCT', normal, half_vector)[1], 0)
    variance = nodes.add_math('ADD', nodes.add_math('POWER', roughness, 4), HIGHLIGHT_VARIANCE)
    lobe = nodes.add_math('POWER', cosine, nodes.add_math('DIVIDE', 2, variance))
    peak = nodes.add_math('DIVIDE', nodes.add_math('MULTIPLY', specular, HIGHLIGHT_PEAK * HIGHLIGHT_VARIANCE), variance)
    nodes.add_node('OutputAOV', {'Color': nodes.add_math('MULTIPLY', lobe, peak)}, name=HIGHLIGHT_PASS)


def build_glass(nodes, color):
    """A thin wall that reflects and darkens at grazing angles and does not refract."""
    facing = nodes.add_node('LayerWeight', {'Blend': 0.5})['Facing']
    reflectance = nodes.add_math('MULTIPLY_ADD', nodes.add_math('POWER', facing, 4), 0.7, 0.04)
    clear = nodes.add_node('BsdfTransparent', {'Color': color})[0]
    surface = nodes.mix_shaders(reflectance, clear, nodes.add_node('BsdfGlossy', {'Color': (1, 1, 1, 1), 'Roughness': 0.04})[0])
    return nodes.mix_shaders(nodes.add_node('LightPath')['Is Camera Ray'], nodes.add_node('BsdfTransparent')[0], surface)


def build_body(nodes, parameters, color, subsurface):
    """Everything below the specular layer."""
    shader = nodes.add_node('BsdfTransparent' if parameters.get('isTransparent') else 'BsdfDiffuse', {'Color': color})[0]
    if 'scatterRadius' in parameters:
        falloff = 'BURLEY' if parameters.get('useDiffusionProfile') else 'RANDOM_WALK_FIXED_RADIUS'
        scattering = nodes.add_node('SubsurfaceScattering', {'Color': color, 'Scale': 1, 'Radius': parameters['scatterRadius']}, falloff=falloff)[0]
        shader = nodes.mix_shaders(nodes.add_math('MULTIPLY', subsurface, SUBSURFACE_WEIGHT), shader, scattering)
    if 'translucency' in parameters:
        shader = nodes.mix_shaders(parameters['translucency'], shader, nodes.add_node('BsdfTranslucent', {'Color': color})[0])
    return shader


def build_dielectric(nodes, parameters, color, highlight_direction):
    roughness, specular, subsurface = nodes.add_node('SeparateXYZ', {0: nodes.add_node('Attribute', attribute_name='surface')['Vector']})
    geometry = nodes.add_node('NewGeometry')
    normal = geometry['Normal']
    if 'bump' in parameters:
        frequency, height = parameters['bump']
        noise = nodes.add_node('TexNoise', {'Vector': geometry['Position'], 'Scale': frequency, 'Detail': 0})[0]
        normal = nodes.add_node('Bump', {'Height': noise, 'Distance': height * 1.6})[0]
    secondary_shader = nodes.add_node('BsdfTransparent' if parameters.get('isTransparent') else 'BsdfDiffuse', {'Color': color})[0]
    if parameters.get('hasSpeckles'):
        noise = nodes.add_node('TexNoise', {'Vector': geometry['Position'], 'Scale': 8, 'Detail': 2})[0]
        mask = nodes.add_node('MapRange', {0: noise, 1: 0.66, 2: 0.77})[0]
        color = nodes.add_node('MixRGB', {0: mask, 1: color, 2: (0.16, 0.1, 0.06, 1)})[0]
    add_highlight_output(nodes, normal, geometry['Incoming'], highlight_direction, roughness, specular)
    reflection = nodes.add_node('BsdfPrincipled', {'Base Color': (0, 0, 0, 1), 'Specular': specular, 'Roughness': roughness, 'Normal': normal})[0]
    camera_shader = nodes.add_shaders(build_body(nodes, parameters, color, subsurface), reflection)
    # Secondary rays skip bump, specular and subsurface evaluation.
    return nodes.mix_shaders(nodes.add_node('LightPath')['Is Camera Ray'], secondary_shader, camera_shader)


def create_material(name, parameters, highlight_direction):
    material = bpy.data.materials.new(name)
    material.use_nodes = True
    nodes = NodeBuilder(material.node_tree)
    albedo = nodes.add_node('Attribute', attribute_name='albedo')['Vector']
    color = nodes.add_vector_math('MULTIPLY', albedo, nodes.add_node('ObjectInfo')['Color'])[0]
    if parameters.get('isGlass'):
        shader = build_glass(nodes, color)
    elif parameters.get('isTint'):
        shader = nodes.add_node('BsdfTransparent', {'Color': color})[0]
    else:
        shader = build_dielectric(nodes, parameters, color, highlight_direction)
    if 'emission' in parameters:
        material.cycles.sample_as_light = False
        shader = nodes.add_shaders(shader, nodes.add_node('Emission', {'Color': color, 'Strength': parameters['emission']})[0])
    nodes.add_node('OutputMaterial', {0: shader})
    return material
